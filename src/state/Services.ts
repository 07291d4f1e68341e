/** The outside world, as an entry point hands it to the app. */

import { createContext, use } from 'react';

import type { AdSlot } from '@services/AdSlot';
import type { JudgeService } from '@services/JudgeService';
import type { ReportSender } from '@services/ReportSender';

export interface Services {
  /** With `reports`, absent in a build that has no server: the mock court then says so. */
  judge?: JudgeService;
  reports?: ReportSender;
  /** Absent when no ad network is set up, and every ad is skipped. */
  adSlot?: AdSlot;
}

export const ServicesContext = createContext<Services>({});

export function useServices(): Services {
  return use(ServicesContext);
}
