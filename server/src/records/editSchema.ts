import { z } from 'zod';
import { idSchema } from '../../../domain/fields';
import { RECORD_KINDS, recordSchemas } from '../../../domain/records/kinds';
import type { Edit, Write } from '../../../domain/sync';
import { tagRecord } from './tagRecord';

// A 24-hour race on a 20-second track has 4,320 laps, and they arrive in one edit.
const MAX_WRITES = 5000;
export const MAX_EDIT_BYTES = 2 * 1024 * 1024;

const kindSchema = z.enum(RECORD_KINDS);

const writeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['create', 'update']), kind: kindSchema, record: z.looseObject({}) }),
  z.object({ action: z.literal('remove'), kind: kindSchema, id: idSchema }),
]);

const editSchema = z.object({
  id: idSchema,
  ageMs: z.number().min(0),
  senderId: idSchema.optional(),
  writes: z
    .array(z.unknown())
    .min(1)
    .max(MAX_WRITES, `Save at most ${MAX_WRITES} records at once`)
    // Counted first, so that a million bad writes don't cost a million error reports.
    .pipe(z.array(writeSchema)),
});

function parseRecordOf(write: z.infer<typeof writeSchema>): Write {
  if (write.action === 'remove') return write;
  const record = recordSchemas[write.kind].parse(write.record);
  return { action: write.action, ...tagRecord(write.kind, record) };
}

export function parseEdit(input: unknown): Edit {
  const edit = editSchema.parse(input);
  return { ...edit, writes: edit.writes.map(parseRecordOf) };
}
