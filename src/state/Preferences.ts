/** What the user has chosen or agreed to. */

import { z } from 'zod/v3';

import { LANGUAGES, type Language } from '@core/models/Text';

import { createCollection } from './Collection';
import { useDeviceLanguages } from './DeviceLanguages';

const schema = z.object({
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  disclaimerAccepted: z.boolean(),
  aiConsent: z.boolean(),
});

export type Preferences = z.infer<typeof schema>;

const DEFAULTS: Preferences = { language: null, disclaimerAccepted: false, aiConsent: false };

const { store: useStore, ready, update } = createCollection({ name: 'preferences', schema });

export const preferencesReady = ready;

export function usePreferences(): Preferences {
  return useStore((state) => state.records.user ?? DEFAULTS);
}

export function setPreferences(changes: Partial<Preferences>): Promise<boolean> {
  return update('user', (current = DEFAULTS) => ({ ...current, ...changes }));
}

/** The user's choice, or else the first of the device's languages that the app speaks. */
export function usePreferredLanguage(): Language {
  const { language } = usePreferences();
  const spoken = useDeviceLanguages().flatMap((tag) =>
    LANGUAGES.filter((known) => known === tag.split('-')[0])
  );
  return language ?? spoken[0] ?? 'en';
}
