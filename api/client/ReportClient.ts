/** Reports, delivered over HTTP. */

import axios from 'axios';

import { ROUTES } from '@api/contract';
import type { ReportRequest } from '@core/models/Court';
import type { ReportSender } from '@services/ReportSender';

const REPORT_TIMEOUT_MS = 15_000;

export function createReportClient(baseUrl: string): ReportSender {
  return {
    async send(report: ReportRequest): Promise<void> {
      const { data } = await axios.post<string>(ROUTES.reports, report, {
        baseURL: baseUrl,
        timeout: REPORT_TIMEOUT_MS,
        responseType: 'text',
        validateStatus: (status) => status === 200,
      });
      // A captive portal answers 200 too. Its page is not JSON, so this throws.
      if (data.trim() !== '') JSON.parse(data);
    },
  };
}
