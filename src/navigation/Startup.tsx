/** Holds the first screen back until it can be drawn right: in its language, with nothing to flash. */

import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { speak } from '@i18n/useWords';
import { caseProgress } from '@state/CaseProgress';
import { preferencesReady, usePreferredLanguage } from '@state/Preferences';
import { loadFonts } from '@styles/Fonts';

void preventAutoHideAsync();

// Settled, not fulfilled: without its font the app is still usable.
const prepared = Promise.allSettled([loadFonts(), preferencesReady, caseProgress.ready]);

export function Startup({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  const language = usePreferredLanguage();
  useLayoutEffect(() => speak(language), [language]);
  useEffect(() => {
    if (ready) hide();
    else void prepared.then(() => setReady(true));
  }, [ready]);
  return ready ? children : null;
}
