/** Reports about the judge's answers, kept on the device until the server has taken them. */

import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';

import {
  draftReport,
  findReport,
  hasRoomForReport,
  markReported,
  markSent,
  type Complaint,
} from '@core/court';
import { REPORT_REASONS, type Report } from '@core/models/Court';
import type { ReportSender } from '@services/ReportSender';
import { createCollection } from '@state/Collection';
import { useConnection } from '@state/Connection';

import { attempt } from './Requests';
import { changeSession, readSession, sessionsReady } from './Sessions';

const { store: useStore, update } = createCollection<Report>({
  name: 'reports',
  schema: z.object({
    id: z.string(),
    sessionId: z.string(),
    setupId: z.string(),
    turnIndex: z.number().int(),
    reason: z.enum(REPORT_REASONS),
    note: z.string(),
    answer: z.string(),
    status: z.enum(['queued', 'sent']),
  }),
});

const allReports = (): Report[] => Object.values(useStore.getState().records);

export function useReports(): Report[] {
  return Object.values(useStore((state) => state.records));
}

/** False when the queue is full. An answer is reported once. */
export function queueReport(sessionId: string, complaint: Complaint): boolean {
  const session = readSession(sessionId);
  if (!session || findReport(allReports(), sessionId, complaint.turnIndex)) return true;
  const report = draftReport(randomUUID(), session, complaint);
  if (!hasRoomForReport(allReports(), report)) return false;
  void update(report.id, () => report);
  void changeSession(session.id, (current) => markReported(current, report.turnIndex));
  return true;
}

/** Queued reports outlive their hearing, and are forgotten once they have been sent. */
export function forgetSentReports(sessionId: string): void {
  for (const report of allReports()) {
    if (report.sessionId === sessionId && report.status === 'sent') {
      void update(report.id, () => undefined);
    }
  }
}

async function deliver(id: string, sender: ReportSender): Promise<void> {
  await sessionsReady;
  const stored = useStore.getState().records[id];
  if (!stored) return;
  const { status, ...request } = stored;
  if (status === 'sent') return;
  await sender.send(request);
  await update(id, (report) => report && readSession(report.sessionId) && markSent(report));
}

/** Side by side, so that a refused report holds up no other. It stays queued for the next flush. */
function flush(sender: ReportSender): void {
  if (!useConnection.getState().online) return;
  for (const { id, status } of allReports()) {
    if (status === 'queued') attempt(() => deliver(id, sender), id).catch(() => undefined);
  }
}

/** Flushes now, on reconnecting, and as reports are added or read from the device. Returns a stop. */
export function keepFlushing(sender: ReportSender): () => void {
  flush(sender);
  const stops = [
    useConnection.subscribe((now, before) => {
      if (now.online && !before.online) flush(sender);
    }),
    useStore.subscribe((now, before) => {
      if (Object.keys(now.records).some((id) => !before.records[id])) flush(sender);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
