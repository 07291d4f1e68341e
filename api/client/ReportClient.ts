/** Reports, delivered over HTTP. */

import axios from 'axios';

import { ROUTES } from '@api/contract';
import type { ReportRequest } from '@core/models/Court';
import type { ReportSender } from '@services/ReportSender';

const REPORT_TIMEOUT_MS = 15_000;

export function createReportClient(baseUrl: string): ReportSender {
  return {
    async send(report: ReportRequest): Promise<void> {
      await axios.post(ROUTES.reports, report, { baseURL: baseUrl, timeout: REPORT_TIMEOUT_MS });
    },
  };
}
