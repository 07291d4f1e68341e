/** The phone's languages, most preferred first, as tags such as `ko-KR`. */

import { useLocales } from 'expo-localization';

export function useDeviceLanguages(): readonly string[] {
  return useLocales().map(({ languageTag }) => languageTag);
}
