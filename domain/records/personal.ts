import { z } from 'zod';
import { idSchema, optional, requiredText } from '../fields';
import { circuitIdSchema } from './circuit';

/** A user's settings. It has the user's id. */
export const preferencesSchema = z.object({
  id: idSchema,
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  speedUnit: z.enum(['kmh', 'mph']).default('kmh'),
  pressureUnit: z.enum(['bar', 'psi']).default('bar'),
  lastViewId: optional(idSchema),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type SpeedUnit = Preferences['speedUnit'];
export type PressureUnit = Preferences['pressureUnit'];

export const favoriteSchema = z.object({ id: idSchema, circuitId: circuitIdSchema });

const chartSchema = z.object({
  title: requiredText(60, 'Give the chart a title'),
  channels: z.array(requiredText(80, 'Choose a channel')).min(1).max(2),
});
export type Chart = z.infer<typeof chartSchema>;

export const savedViewSchema = z.object({
  id: idSchema,
  name: requiredText(40, 'Give the view a name'),
  /** Top to bottom. */
  charts: z.array(chartSchema).min(1, 'Add a chart').max(12, 'A view holds up to 12 charts'),
});
export type SavedView = z.infer<typeof savedViewSchema>;
