import { z } from 'zod';
import { idSchema, requiredText, timestampSchema } from '../fields';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../files';

/** A document or photo attached to another record. */
export const fileAssetSchema = z.object({
  id: idSchema,
  ownerType: z.enum(['vehicle', 'engine', 'serviceRecord', 'session']),
  ownerId: idSchema,
  name: requiredText(255, 'The file needs a name'),
  mime: requiredText(255, 'The file needs a type'),
  size: z.int().min(0).max(MAX_FILE_BYTES, FILE_TOO_LARGE_MESSAGE),
  storageKey: idSchema,
  createdAt: timestampSchema,
});
export type FileAsset = z.infer<typeof fileAssetSchema>;
