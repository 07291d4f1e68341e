/** Works behind every screen: sends queued reports, and hangs up when consent is withdrawn. */

import { useEffect } from 'react';

import { abandonCalls, keepFlushing } from '@state/court';
import { usePreferences } from '@state/Preferences';
import { useServices } from '@state/Services';

export function CourtBackground(): null {
  const { reports } = useServices();
  const { aiConsent } = usePreferences();
  useEffect(() => reports && keepFlushing(reports), [reports]);
  useEffect(() => {
    if (!aiConsent) abandonCalls();
  }, [aiConsent]);
  return null;
}
