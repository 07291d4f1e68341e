/** How the stand-ins behave. The panel changes it by hand, and browser tests through two globals. */

import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';

import type { JudgeMode } from '@test/judge';

export interface Controls {
  ad: 'shown' | 'skipped';
  /** `model` goes through the server; the others are modes of the scripted judge. */
  judge: 'model' | JudgeMode;
  serverUrl: string;
  panel: 'hidden' | 'closed' | 'open';
}

declare global {
  var devControls: Partial<Controls> | undefined;
  var setDevControls: (changes: Partial<Controls>) => void;
}

// The server runs beside Expo, so a phone finds it on the host that served the app.
const host =
  Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const useControls = create<Controls>(() => ({
  ad: 'shown',
  judge: process.env.EXPO_PUBLIC_DEV_JUDGE === 'model' ? 'model' : 'canned',
  serverUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  panel: 'closed',
  ...globalThis.devControls,
}));

globalThis.setDevControls = useControls.setState;
