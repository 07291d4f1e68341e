/** The bundled cases, in the order of the case list. A case's scenes load only when asked for. */

import type { CaseDef, CasePack } from '@core/models/Case';

type Line = [def: CaseDef, cover: number, loadPack: () => Promise<unknown>];

export interface CatalogueEntry {
  def: CaseDef;
  cover: number;
  loadPack: () => Promise<CasePack>;
}

// prettier-ignore
const LINES: Line[] = [
  [require('./cases/lease-deposit-fraud/case.json'), require('@assets/covers/lease-deposit-fraud.webp'), () => import('./cases/lease-deposit-fraud')],
  [require('./cases/secondhand-scam/case.json'), require('@assets/covers/secondhand-scam.webp'), () => import('./cases/secondhand-scam')],
  [require('./cases/unfair-dismissal/case.json'), require('@assets/covers/unfair-dismissal.webp'), () => import('./cases/unfair-dismissal')],
  [require('./cases/floor-noise/case.json'), require('@assets/covers/floor-noise.webp'), () => import('./cases/floor-noise')],
  [require('./cases/group-chat-defamation/case.json'), require('@assets/covers/group-chat-defamation.webp'), () => import('./cases/group-chat-defamation')],
  [require('./cases/club-dues/case.json'), require('@assets/covers/club-dues.webp'), () => import('./cases/club-dues')],
  [require('./cases/crosswalk-accident/case.json'), require('@assets/covers/crosswalk-accident.webp'), () => import('./cases/crosswalk-accident')],
  [require('./cases/delayed-renovation/case.json'), require('@assets/covers/delayed-renovation.webp'), () => import('./cases/delayed-renovation')],
  [require('./cases/stalking/case.json'), require('@assets/covers/stalking.webp'), () => import('./cases/stalking')],
  [require('./cases/old-debt-payment-order/case.json'), require('@assets/covers/old-debt-payment-order.webp'), () => import('./cases/old-debt-payment-order')],
  [require('./cases/business-suspension/case.json'), require('@assets/covers/business-suspension.webp'), () => import('./cases/business-suspension')],
  [require('./cases/cash-courier-job/case.json'), require('@assets/covers/cash-courier-job.webp'), () => import('./cases/cash-courier-job')],
];

// TypeScript widens the unions in imported JSON. `npm run content:check` holds the files to the types.
export const CATALOGUE = LINES.map(([def, cover, loadPack]) => ({
  def,
  cover,
  loadPack,
})) as readonly CatalogueEntry[];
