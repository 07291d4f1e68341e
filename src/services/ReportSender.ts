/** Delivers a report about an AI answer to the operator. */

import type { ReportRequest } from '@core/models/Court';

export interface ReportSender {
  /** Resolves once the report is stored, and rejects on a refusal or a timeout. */
  send(report: ReportRequest): Promise<void>;
}
