import { lapIdOf } from '../../../domain/ids';
import type { RecordKey, TaggedRecord } from '../../../domain/records/kinds';
import type { Session } from '../../../domain/records/session';
import { linksOf } from '../../../domain/references';
import type { Pause } from '../../telemetry/pause';
import { layoutOfSession } from '../circuits/layouts';
import { keyOf } from '../records/keys';
import type { Records } from '../records/records';
import { recordsOf } from '../records/snapshot';
import { damagedHandover } from './refusals';

/** One session as it travels. */
export interface Parcel {
  session: Session;
  /** The session itself, its parts, and all that they point at. */
  records: TaggedRecord[];
}

function find(records: Records, { kind, id }: RecordKey): TaggedRecord[] {
  const record = records.get(kind, id);
  return record ? [{ kind, record } as TaggedRecord] : [];
}

function withLinked(records: Records, tagged: TaggedRecord): TaggedRecord[] {
  const linked = linksOf(tagged).flatMap(({ target }) => find(records, target));
  return [tagged, ...linked.flatMap((each) => withLinked(records, each))];
}

function recordsNeededBy(records: Records, session: Session): TaggedRecord[] {
  const laps = records.where('lap', 'sessionId', session.id);
  const needed = [
    ...withLinked(records, { kind: 'session', record: session }),
    ...find(records, { kind: 'conditions', id: session.id }),
    ...laps.flatMap(({ id }) => find(records, { kind: 'lap', id })),
    ...laps.flatMap(({ id }) => find(records, { kind: 'lapValidity', id })),
  ];
  return [...new Map(needed.map((tagged) => [keyOf(tagged), tagged])).values()];
}

export function parcelOf(records: Records, stored: Session): Parcel {
  // The layout that this phone reads the session on, so that both number its corners alike.
  const layoutId = layoutOfSession(records, stored)?.id ?? null;
  const session = { ...stored, layoutId, loggerId: null };
  return { session, records: recordsNeededBy(records, session) };
}

function belongsTo(session: Session, { kind, record }: TaggedRecord): boolean {
  // With another session's lap id, a verdict would change a lap that the phone already has.
  if (kind === 'lap') return record.id === lapIdOf(session.id, record.number);
  if (kind === 'setup') return record.vehicleId === session.vehicleId;
  if (kind === 'layout') return record.circuitId === session.circuitId;
  return kind !== 'logger';
}

function hasLinked(records: Records, tagged: TaggedRecord): boolean {
  return linksOf(tagged).every(
    ({ reference, target }) => reference.onRemove === 'keep' || records.get(target.kind, target.id),
  );
}

/** Takes received records only if they are what one session needs, no more and no less. */
export async function checkedParcel(received: TaggedRecord[], pause: Pause): Promise<Parcel> {
  const records = recordsOf(received);
  const session = records.list('session').at(0);
  if (!session || recordsNeededBy(records, session).length !== received.length)
    throw damagedHandover();

  for (const [index, tagged] of received.entries()) {
    if (!belongsTo(session, tagged) || !hasLinked(records, tagged)) throw damagedHandover();
    await pause(index / received.length);
  }
  return { session, records: received };
}
