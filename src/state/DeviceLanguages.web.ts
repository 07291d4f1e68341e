/** The browser's languages. expo-localization would first load locale data that Home does not need. */

export function useDeviceLanguages(): readonly string[] {
  return navigator.languages;
}
