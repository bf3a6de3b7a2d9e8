import type { Course, Position } from '../../../domain/records/circuit';
import type { Session } from '../../../domain/records/session';
import type { ImportJob } from '../../services/imports/importJob';
import type { LoggerFile } from '../../services/loggers/loggerClient';

/** What is known so far of when and where a run was driven. */
export interface RunPreview {
  startedAt: string | null;
  position: Position | null;
  course: Course | null;
  /** Until the phone has read the file, all this is only the logger's word. */
  isRead: boolean;
}

const UNKNOWN: RunPreview = { startedAt: null, position: null, course: null, isRead: false };

export function previewOfLoggerFile({ date, position }: LoggerFile): RunPreview {
  return { ...UNKNOWN, startedAt: new Date(date).toISOString(), position };
}

export function previewOfJob({ facts, source, enteredStart }: ImportJob): RunPreview {
  const listed = source ? previewOfLoggerFile(source.file) : UNKNOWN;
  if (!facts) return listed;
  return {
    startedAt: facts.startedAt ?? enteredStart ?? listed.startedAt,
    position: facts.centre ?? listed.position,
    course: facts.course,
    isRead: true,
  };
}

export function previewOfSession({ startedAt }: Session, layout: Course | undefined): RunPreview {
  if (!layout) return { ...UNKNOWN, startedAt, isRead: true };
  const { path, lengthM, startLine, corners } = layout;
  const course = { path, lengthM, startLine, corners };
  return { startedAt, position: startLine, course, isRead: true };
}
