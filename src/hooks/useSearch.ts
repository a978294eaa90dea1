import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 150;

export interface SearchState {
  /** Props for a `SearchInput`. */
  inputProps: { value: string; onChangeText(text: string): void };
  /** The trimmed text, once typing pauses. */
  search: string;
}

export function useSearch(): SearchState {
  const [value, onChangeText] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(value.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return { inputProps: { value, onChangeText }, search };
}
