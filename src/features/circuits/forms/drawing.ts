import { z } from 'zod';
import { layoutSchema, type Course } from '../../../../domain/records/circuit';
import type { CircuitShape } from '../../../circuits/circuit';
import { sketchOf } from '../../../telemetry/layouts/sketch';

/** A course in a form, with what its source allows. */
export const drawingSchema = z.object({
  course: layoutSchema.pick({ path: true, lengthM: true, startLine: true, corners: true }),
  isSketch: z.boolean(),
  mayReverse: z.boolean(),
});
export type Drawing = z.infer<typeof drawingSchema>;

export function drawingOfRun(course: Course): Drawing {
  return { course, isSketch: false, mayReverse: false };
}

export function drawingOfOutline({ outline, startLine, directionKnown }: CircuitShape): Drawing {
  return { course: sketchOf(outline, startLine), isSketch: true, mayReverse: !directionKnown };
}
