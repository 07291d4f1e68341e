/** What has to be asked about each type of document. */

import type { Arrival, DateEvent, DocumentType, ServiceWay } from '@core/models/Deadline';

/** Undefined for an arrival that the type cannot have, as one chosen for another type. */
export function wayOf(
  type: DocumentType | undefined,
  arrival: Arrival | null
): ServiceWay | undefined {
  return type?.ways.find((way) => way.arrival === arrival);
}

export function eventOf(type: DocumentType | undefined, arrival: Arrival | null): DateEvent {
  const how = wayOf(type, arrival)?.arrival ?? 'delivered';
  return how === 'delivered' ? (type?.event ?? 'received') : how;
}

export function needsDecisionDate(type: DocumentType | undefined): boolean {
  return type?.rules.some((rule) => rule.outerLimit) ?? false;
}

/** How many days an e-document may lie unopened before it counts as served. */
export function daysToOpen(type: DocumentType): number | undefined {
  const servedAfter = wayOf(type, 'unopened')?.midnightAfterDays;
  return servedAfter === undefined ? undefined : servedAfter - 1;
}
