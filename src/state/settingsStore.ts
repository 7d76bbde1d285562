import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import { createFormatter, type Formatter } from '@core/format/formatter';
import { createSerialQueue } from '@core/scheduling/serialQueue';
import { createDefaultSettings, type Settings } from '@core/settings/settings';
import { createSettingsRepository, settingsChangesSchema } from '@data/settingsRepository';
import type { Services } from '@services/services';

import type { ToastStore } from './toastStore';

interface SettingsState {
  /** The defaults until `loadSettings` resolves. */
  settings: Settings;
  /** Follows `settings.language` and `settings.units`. */
  formatter: Formatter;
  isLoaded: boolean;
  /** Reads the stored settings once. Never rejects. */
  loadSettings(): Promise<void>;
  /** Applies at once. A failed write shows a toast. Rejects only when a value is invalid. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  { keyValueStore, system }: Pick<Services, 'keyValueStore' | 'system'>,
  { i18n, toasts }: { i18n: I18n; toasts: ToastStore },
): SettingsStore {
  const repository = createSettingsRepository(keyValueStore);
  const enqueue = createSerialQueue();
  const localeTags = system.getLocaleTags();
  const defaultSettings = createDefaultSettings(localeTags);
  // Every change since the start. They win over a load that ends later, and each write repeats
  // them, which also saves those whose own write failed.
  let userChanges: Partial<Settings> = {};
  let loading: Promise<void> | null = null;

  function createSettingsFormatter({ language, units }: Settings): Formatter {
    const uses24HourClock = system.uses24HourClock();
    return createFormatter({ language, units, localeTags, uses24HourClock });
  }

  function applyChanges(changes: Partial<Settings>) {
    const previous = store.getState();
    const settings = { ...previous.settings, ...changes };
    const isNewLanguage = settings.language !== previous.settings.language;
    const isNewFormat = isNewLanguage || settings.units !== previous.settings.units;
    // The translations are bundled, so the language changes synchronously.
    if (isNewLanguage) void i18n.changeLanguage(settings.language);
    store.setState({
      settings,
      formatter: isNewFormat ? createSettingsFormatter(settings) : previous.formatter,
    });
  }

  async function readSettings() {
    const record = await repository.readChanges().catch(() => null);
    if (record === null || record.status === 'unreadable') {
      toasts.getState().showToast({ kind: 'error', messageKey: 'settingsUnreadable' });
    } else if (record.status === 'valid') {
      applyChanges({ ...record.value, ...userChanges });
    }
    store.setState({ isLoaded: true });
  }

  async function updateSettings(changes: Partial<Settings>) {
    userChanges = { ...userChanges, ...settingsChangesSchema.parse(changes) };
    applyChanges(userChanges);
    try {
      await enqueue(() => repository.mergeChanges(userChanges));
    } catch {
      toasts.getState().showToast({ kind: 'error', messageKey: 'writeFailed' });
    }
  }

  const store = createStore<SettingsState>(() => ({
    settings: defaultSettings,
    formatter: createSettingsFormatter(defaultSettings),
    isLoaded: false,
    loadSettings: () => (loading ??= enqueue(readSettings)),
    updateSettings,
  }));
  void i18n.changeLanguage(defaultSettings.language);
  return store;
}
