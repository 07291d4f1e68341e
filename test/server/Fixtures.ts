/** A small case, and valid bodies for it, so that server tests do not depend on the real content. */

import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { HearingRequest, ReportRequest } from '@core/models/Court';
import { type CaseFile, readCaseFiles } from '@server/judge/CaseFiles';

export const FIXTURE_CASES = join(__dirname, 'cases');

const SETUP_ID = 'camera-sale';

export function fixtureCaseFile(): CaseFile {
  return readCaseFiles(FIXTURE_CASES).get(SETUP_ID)!;
}

/** The judge first, then each side in turn. */
export function buildTurns(count: number): HearingRequest['turns'] {
  return Array.from({ length: count }, (_, index) => ({
    speaker: index % 2 === 0 ? 'judge' : 'user',
    text: `Turn ${index}`,
  }));
}

export function buildHearing(overrides: Partial<HearingRequest> = {}): HearingRequest {
  return {
    setupId: SETUP_ID,
    role: 'defense',
    briefTitle: '변론 요지서',
    briefBody: '피고인은 대금을 받을 때 카메라를 보낼 의사와 능력이 있었습니다. '.repeat(8),
    turns: [],
    ...overrides,
  };
}

export function buildReport(overrides: Partial<ReportRequest> = {}): ReportRequest {
  return {
    id: randomUUID(),
    sessionId: randomUUID(),
    setupId: SETUP_ID,
    turnIndex: -1,
    reason: 'wrong_law',
    note: '검찰청은 이제 없습니다.',
    answer: '검찰청에 고소하십시오.',
    ...overrides,
  };
}
