/** What the pacing of ads depends on. */

export interface AdState {
  endingsViewedCount: number;
  lastInterstitialAt: string | null;
}
