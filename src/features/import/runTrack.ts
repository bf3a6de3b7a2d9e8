import type { Course, Position } from '../../../domain/records/circuit';
import type { ImportJob } from '../../services/imports/importJob';

/** What is known of where a run was driven. */
export interface RunTrack {
  position: Position | null;
  course: Course | null;
  /** Until the phone has read the file, a position is only the logger's word. */
  isRead: boolean;
}

export function trackOfJob({ facts, source }: ImportJob): RunTrack {
  return {
    position: facts?.centre ?? source?.file.position ?? null,
    course: facts?.course ?? null,
    isRead: facts !== null,
  };
}

export function trackOfLayout(layout: Course | undefined): RunTrack {
  if (!layout) return { position: null, course: null, isRead: true };
  const { path, lengthM, startLine, corners } = layout;
  return { position: startLine, course: { path, lengthM, startLine, corners }, isRead: true };
}
