import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { currentRegion } from '../i18n/region';

export interface Settings {
  /** Welcome has been passed, by signing in or by going on offline. */
  welcomed: boolean;
  units: 'metric' | 'imperial';
  /** The bottle form's own switch. Choosing `units` sets it too. */
  volumeUnit: 'ml' | 'floz';
  childId: string | null;
}

const STORAGE_KEY = 'settings';

export const unitChoice = (units: Settings['units']) =>
  ({ units, volumeUnit: units === 'imperial' ? 'floz' : 'ml' }) as const;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => ({ welcomed: false, childId: null, ...unitChoice(currentRegion().units) }),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const loadSettings = async () =>
  JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') as Partial<Settings>;

export const keepSettings = (settings: Settings) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
