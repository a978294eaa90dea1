import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useSearch } from '../../hooks/useSearch';

export interface ListState<FilterKey> extends ReturnType<typeof useSearch> {
  filterKey: FilterKey;
  changeFilter(filterKey: FilterKey): void;
  /** The row that the user opened beside the list. */
  chosenId: string | undefined;
  openRow(id: string): void;
  clearSelection(): void;
}

/** The filter, search and selection of a `ListDetailPage`. A narrow layout calls `pushDetail`. */
export function useListState<FilterKey>(
  initialFilterKey: FilterKey,
  pushDetail: (id: string) => void,
): ListState<FilterKey> {
  const { isWide } = useLayout();
  const searchState = useSearch();
  const [filterKey, setFilterKey] = useState(initialFilterKey);
  const [chosenId, setChosenId] = useState<string>();

  function changeFilter(nextKey: FilterKey): void {
    setFilterKey(nextKey);
    setChosenId(undefined);
  }

  return {
    ...searchState,
    filterKey,
    changeFilter,
    chosenId,
    openRow: isWide ? setChosenId : pushDetail,
    clearSelection: () => setChosenId(undefined),
  };
}
