import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createRequiredContext } from './createRequiredContext';
import { useDeviceServices } from './deviceServices';

const STORAGE_KEY = 'preferences';

/** Settings of this device, shared by everyone who signs in on it. */
export interface Preferences {
  serverUrl: string;
  theme: 'system' | 'light' | 'dark';
  /** Null follows the window's width. */
  isSidebarCollapsed: boolean | null;
}

interface PreferencesValue extends Preferences {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const [PreferencesContext, usePreferences] = createRequiredContext<PreferencesValue>('Preferences');
export { usePreferences };

export function PreferencesProvider({ children }: PropsWithChildren): ReactElement | null {
  const { storage, defaultServerUrl } = useDeviceServices();
  const [stored, setStored] = useState<Partial<Preferences>>();

  useEffect(() => {
    void storage.getItem(STORAGE_KEY).then(json => setStored(JSON.parse(json ?? '{}')));
  }, [storage]);

  const value = useMemo<PreferencesValue>(
    () => ({
      serverUrl: defaultServerUrl,
      theme: 'system',
      isSidebarCollapsed: null,
      ...stored,
      updatePreferences(changes) {
        const updated = { ...stored, ...changes };
        setStored(updated);
        return storage.setItem(STORAGE_KEY, JSON.stringify(updated));
      },
    }),
    [stored, storage, defaultServerUrl],
  );

  return stored ? <PreferencesContext value={value}>{children}</PreferencesContext> : null;
}
