import { DEFAULT_FABRIC_HEX } from '@tambour/renderer';
import { createStore, type StoreApi } from 'zustand';

import { runTransaction } from '../storage/runTransaction';
import { readSettings, writeSettings } from '../storage/settingsRepository';
import type { Database } from '../types/services';
import type { Settings } from '../types/settings';
import { attemptWrite } from './attemptWrite';

const INCH_REGION_CODES = ['US', 'PR', 'LR', 'MM'];
const LETTER_REGION_CODES = [
  'US',
  'CA',
  'MX',
  'BZ',
  'CL',
  'CO',
  'CR',
  'GT',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'VE',
];

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): boolean;
  reloadSettings(): void;
}

export function createSettingsStore(
  database: Database,
  regionCode: string | null,
): StoreApi<SettingsState> {
  const loadSettings = (): Settings => ({
    ...getDefaultSettings(regionCode ?? ''),
    ...readSettings(database),
  });
  return createStore<SettingsState>((set, get) => ({
    settings: loadSettings(),
    updateSettings: (changes) =>
      attemptWrite(() => {
        runTransaction(database, () => writeSettings(database, changes));
        set({ settings: { ...get().settings, ...changes } });
      }),
    reloadSettings: () => set({ settings: loadSettings() }),
  }));
}

function getDefaultSettings(regionCode: string): Settings {
  return {
    units: INCH_REGION_CODES.includes(regionCode) ? 'in' : 'mm',
    paperSize: LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4',
    defaultFabricHex: DEFAULT_FABRIC_HEX,
    defaultHoopId: null,
    showJumps: false,
    machineBrand: null,
    matchChartIds: [],
    isMatchingOwnedThreads: false,
  };
}
