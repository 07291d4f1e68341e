/**
 * The entry of the one chunk that holds every later screen: Metro loads whatever two chunks share
 * before the first screen. Running it all at once would ignore taps for half a second on a slow
 * phone, so it runs a slice at a time.
 */

import { formatDate } from '@i18n/Format';
import '@i18n/LaterStrings';
import { useWords } from '@i18n/useWords';

const SLICES = [
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-native-gesture-handler'),
  (): unknown => require('./wrappers/CaseWrappers'),
  (): unknown => require('./wrappers/deadlines'),
  // The first date that is written loads the device's locale data.
  (): unknown => formatDate('2027-01-01', useWords.getState().language),
  (): unknown => require('@components/caseFile/MapLayout').warmUpLayout(),
];

export async function runLaterScreens(): Promise<typeof import('./LaterScreens')> {
  for (const run of SLICES) {
    run();
    await new Promise((resume) => setTimeout(resume));
  }
  return require('./LaterScreens');
}
