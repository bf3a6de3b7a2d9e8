import type { z } from 'zod';
import { customCircuitSchema } from '../../../../domain/records/circuit';
import { drawingSchema } from './drawing';

export const circuitFieldsSchema = customCircuitSchema
  .pick({ name: true, country: true, region: true })
  .extend({ drawing: drawingSchema.nullable() });
export type CircuitFields = z.input<typeof circuitFieldsSchema>;
