import { useSyncExternalStore } from 'react';
import type { Preferences } from '../preferences';
import { useServices } from '../services';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  const { preferences } = useServices();
  return useSyncExternalStore(preferences.subscribe, () => preferences.get(name));
}
