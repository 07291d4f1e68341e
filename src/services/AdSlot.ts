/** Where a full-screen ad comes from. When one is due is decided in `core/ads`. */

export interface AdSlot {
  /** Resolves once the ad has been closed, or at once with `skipped` when none could be loaded. */
  show(): Promise<'shown' | 'skipped'>;
}
