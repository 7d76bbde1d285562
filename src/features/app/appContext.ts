import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Formatter } from '@core/format/formatter';
import type { Settings } from '@core/settings/settings';
import type { TrackSummary } from '@core/track/track';
import type { Services } from '@services/services';
import type { Stores } from '@state/stores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext is missing: render this component inside AppProviders.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useStores();
  const value = useStore(settings, (state) => state.settings[name]);
  return [value, (nextValue) => settings.getState().updateSettings({ [name]: nextValue })];
}

export function useFormatter(): Formatter {
  return useStore(useStores().settings, (state) => state.formatter);
}

export function useIsOnline(): boolean {
  return useStore(useStores().connectivity, (state) => state.isOnline);
}

export function useTrackSummary(trackId: string | null | undefined): TrackSummary | undefined {
  return useStore(useStores().library, (state) => state.tracks.find(({ id }) => id === trackId));
}
