import type { User } from '../../../domain/accounts';
import { lapIdOf, sessionIdOf } from '../../../domain/ids';
import { readRecording } from '../../telemetry/formats/readRecording';
import { findLaps } from '../../telemetry/laps/findLaps';
import { encodeLapSamples } from '../../telemetry/laps/lapFile';
import { sampleLap } from '../../telemetry/laps/sampleLap';
import { courseFromLap } from '../../telemetry/layouts/course';
import { neverPause } from '../../telemetry/pause';
import type { RecordingFile } from '../../telemetry/recording';
import type { TeamData } from '../account/teamData';
import { layoutForCourse } from '../circuits/layouts';
import { setupInForce } from '../garage/setupVersions';
import type { Draft } from '../records/drafts';
import type { Cryptography } from '../services';

export interface Assignment {
  driverId: string;
  vehicleId: string;
  engineId?: string | null;
  circuitId: string;
}

/** Reads a recording and saves it as a session with its laps. Resolves with the session's id. */
export async function saveRun(
  { teamId, book, files }: TeamData,
  user: User,
  crypto: Cryptography,
  file: RecordingFile,
  assignment: Assignment,
): Promise<string> {
  const recording = await readRecording(file, neverPause);
  const { laps, startLine } = await findLaps(recording, {}, neverPause);
  const id = sessionIdOf(teamId, await crypto.sha256(file.bytes));
  const createdAt = new Date().toISOString();
  const startedAt = recording.startedAt?.toISOString() ?? createdAt;
  const lapDrafts: Draft[] = [];
  let layoutId: string | null = null;

  for (const lap of laps) {
    const samples = await sampleLap(recording, lap, neverPause);
    const sampleKey = samples && crypto.newId();
    if (samples && sampleKey)
      await files.store(sampleKey, await encodeLapSamples(samples, neverPause));
    if (samples && lap.valid && layoutId === null) {
      const ifNew = { id: crypto.newId(), circuitId: assignment.circuitId, createdAt };
      const { layout, isNew } = layoutForCourse(
        book.records(),
        courseFromLap(samples, startLine),
        ifNew,
      );
      if (isNew) await book.save([{ kind: 'layout', record: layout }]);
      layoutId = layout.id;
    }
    lapDrafts.push({
      kind: 'lap',
      record: { ...lap, id: lapIdOf(id, lap.number), sessionId: id, sampleKey },
    });
  }

  let setupId = setupInForce(book.records(), assignment.vehicleId, startedAt)?.id;
  if (setupId === undefined) {
    setupId = crypto.newId();
    await book.save([
      {
        kind: 'setup',
        record: {
          id: setupId,
          vehicleId: assignment.vehicleId,
          createdAt,
          createdBy: user.id,
          createdByName: user.displayName,
        },
      },
    ]);
  }
  const rawKey = crypto.newId();
  await files.store(rawKey, file.bytes);
  const session = {
    ...assignment,
    id,
    layoutId,
    setupId,
    startedAt,
    rawKey,
    durationMs: Math.round(recording.durationMs),
    fileName: file.name,
    sourceFile: `${file.name} ${startedAt}`,
  };
  await book.save([{ kind: 'session', record: session }, ...lapDrafts]);
  return id;
}
