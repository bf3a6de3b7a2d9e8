import { z } from 'zod';
import { idSchema, integerBetween, optional, requiredText, text } from '../fields';

export const driverSchema = z.object({
  id: idSchema,
  name: requiredText(60, 'Enter the driver’s name'),
  category: text(40).default(''),
  number: optional(integerBetween(0, 9999)),
});
export type Driver = z.infer<typeof driverSchema>;
