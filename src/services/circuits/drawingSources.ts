import { groups } from 'd3-array';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../../../domain/files';
import type { Course, Layout } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import { Failure } from '../../lib/errors';
import { latestFirst } from '../../lib/order';
import { readRecording } from '../../telemetry/formats/readRecording';
import { stageOf, type Pause } from '../../telemetry/pause';
import { processRun } from '../../telemetry/processRun';
import type { Records } from '../records/records';
import type { OutsideFile } from '../services';
import { layoutName } from './layoutName';
import { layoutOfSession } from './layouts';
import { circuitName } from './teamCircuits';

const NO_COURSE_MESSAGE = 'This recording has no full lap with GPS to draw the circuit from.';

export interface DrivenLayout {
  layout: Layout;
  layoutName: string;
  circuitName: string;
  latestSession: Session;
}

/** Every layout that has a session, the one driven last first. */
export function drivenLayouts(records: Records): DrivenLayout[] {
  const sessions = latestFirst(records.list('session'));
  return groups(sessions, (session) => layoutOfSession(records, session)).flatMap(
    ([layout, [latestSession]]) => {
      if (!layout) return [];
      return {
        layout,
        layoutName: layoutName(records, layout),
        circuitName: circuitName(records, layout.circuitId),
        latestSession,
      };
    },
  );
}

/** The course that importing this file would learn. Nothing is stored. */
export async function courseOfFile(
  { name, size, read }: OutsideFile,
  pause: Pause,
): Promise<Course> {
  if (size > MAX_FILE_BYTES) throw new Failure('invalid', FILE_TOO_LARGE_MESSAGE);
  const recording = await readRecording({ name, bytes: await read() }, stageOf(pause, 0, 0.5));
  const { course } = await processRun(recording, {}, stageOf(pause, 0.5, 1));
  if (!course) throw new Failure('invalid', NO_COURSE_MESSAGE);
  return course;
}
