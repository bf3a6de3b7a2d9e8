import { z } from 'zod';
import { idSchema, optional, requiredText, text, timestampSchema } from '../fields';

const loggerKindSchema = z.enum(['http', 'mychron']);
export type LoggerKind = z.infer<typeof loggerKindSchema>;

const loggerAddressSchema = text(100).regex(
  /^[a-z0-9.-]+(:\d{1,5})?$/i,
  'Enter an address such as 192.168.4.1',
);

export const loggerSchema = z.object({
  id: idSchema,
  kind: loggerKindSchema,
  address: loggerAddressSchema,
  name: requiredText(60, 'Enter a name for the logger'),
  serial: requiredText(60, 'The logger gave no serial'),
  firmware: optional(text(60)),
  lastConnectedAt: timestampSchema,
  lastDriverId: optional(idSchema),
  lastVehicleId: optional(idSchema),
  lastEngineId: optional(idSchema),
});
export type Logger = z.infer<typeof loggerSchema>;
