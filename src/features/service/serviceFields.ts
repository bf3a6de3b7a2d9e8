import { isSameDay } from 'date-fns/isSameDay';
import { z } from 'zod';
import { serviceRecordSchema } from '../../../domain/records/garage';
import type { OutsideFile } from '../../services/services';

const { doneAt, item, dueEveryHours, dueEverySessions, notes } = serviceRecordSchema.shape;

export const serviceFormSchema = z.object({
  item,
  // Runs count from this moment, so one in the future would leave some out.
  doneAt: doneAt.refine(
    (instant) => new Date(instant) <= new Date(),
    'Choose a time that has passed',
  ),
  dueEveryHours,
  dueEverySessions,
  notes,
  files: z.array(z.custom<OutsideFile>()),
});
export type ServiceFields = z.input<typeof serviceFormSchema>;

/** A record that is moved to today takes the present time. Any other move keeps its time of day. */
export function movedToDay(before: Date, picked: Date, now: Date): Date {
  if (isSameDay(picked, before)) return before;
  return isSameDay(picked, now) ? now : picked;
}
