/** The user's matters. They are kept on the device and handed to no service. */

import { z } from 'zod/v3';

import { findDocumentType, HOLIDAYS } from '@content/deadlines';
import { calendarDate, scheduleOf } from '@core/deadlines';
import {
  ANSWERS,
  ARRIVALS,
  type DeadlineMatter,
  type MatterInput,
  type Schedule,
} from '@core/models/Deadline';
import { createCollection } from '@state/Collection';

const moment = z.string().datetime();

const { store: useStore, update } = createCollection<DeadlineMatter>({
  name: 'matters',
  schema: z.object({
    id: z.string(),
    label: z.string(),
    docType: z.string().refine(findDocumentType),
    arrival: z.enum(ARRIVALS).nullable(),
    answer: z.enum(ANSWERS).nullable(),
    receivedOn: calendarDate,
    decidedOn: calendarDate.nullable(),
    note: z.string(),
    createdAt: moment,
    updatedAt: moment,
  }),
});

// Due dates are never stored, so that a release with a new rule or holiday corrects them.
const counted = new WeakMap<DeadlineMatter, Schedule>();

function countOnce(matter: DeadlineMatter): Schedule | undefined {
  const type = !counted.has(matter) && findDocumentType(matter.docType);
  if (type) counted.set(matter, scheduleOf(matter, type, HOLIDAYS));
  return counted.get(matter);
}

/** Undefined until the device has been read. */
export function useSchedules(): Schedule[] | undefined {
  const { records, loaded } = useStore();
  return loaded ? Object.values(records).flatMap((matter) => countOnce(matter) ?? []) : undefined;
}

/** Resolves to whether the device took it. */
export function saveMatter(id: string, input: MatterInput): Promise<boolean> {
  const updatedAt = new Date().toISOString();
  return update(id, (saved) => ({
    ...input,
    id,
    createdAt: saved?.createdAt ?? updatedAt,
    updatedAt,
  }));
}

export function deleteMatter(id: string): Promise<boolean> {
  return update(id, () => undefined);
}
