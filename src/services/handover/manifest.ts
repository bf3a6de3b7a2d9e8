import { z } from 'zod';
import { idSchema } from '../../../domain/fields';
import { recordSchemas, TEAM_KINDS, type TaggedRecord } from '../../../domain/records/kinds';
import type { Pause } from '../../telemetry/pause';
import { checkedParcel, type Parcel } from './parcel';
import { damagedHandover, newerHandover } from './refusals';

/** Raise it with any change that an older release would misread, also in records or lap files. */
const VERSION = 1;

/** The 5,000 laps that a recording can have, with room for verdicts. They fit one stored value. */
const MAX_RECORDS = 6000;

export interface Manifest {
  teamId: string;
  main: Parcel;
  /** The session with the driver's reference lap, where that is another one. */
  reference: Parcel | null;
}

const versionSchema = z.object({ version: z.int().min(1) });
const listSchema = z.array(z.unknown()).max(MAX_RECORDS);
const listsSchema = z.object({
  teamId: idSchema,
  session: listSchema,
  reference: listSchema.nullable(),
});
const taggedSchema = z.object({ kind: z.enum(TEAM_KINDS), record: z.unknown() });

export function encodeManifest({ teamId, main, reference }: Manifest): Uint8Array {
  const lists = { session: main.records, reference: reference?.records ?? null };
  return new TextEncoder().encode(JSON.stringify({ version: VERSION, teamId, ...lists }));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw damagedHandover(error);
  }
}

function parse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw damagedHandover(result.error);
  return result.data;
}

async function parseParcel(list: unknown[], pause: Pause): Promise<Parcel> {
  const records: TaggedRecord[] = [];
  for (const item of list) {
    const { kind, record } = parse(taggedSchema, item);
    records.push({ kind, record: parse(recordSchemas[kind], record) } as TaggedRecord);
    await pause(records.length / list.length);
  }
  return checkedParcel(records, pause);
}

function canBeReference({ session }: Parcel, main: Parcel): boolean {
  const { id, driverId, circuitId } = main.session;
  return session.id !== id && session.driverId === driverId && session.circuitId === circuitId;
}

export async function decodeManifest(bytes: Uint8Array, pause: Pause): Promise<Manifest> {
  const json = parseJson(bytes);
  if (parse(versionSchema, json).version > VERSION) throw newerHandover();

  const lists = parse(listsSchema, json);
  const main = await parseParcel(lists.session, pause);
  const reference = lists.reference && (await parseParcel(lists.reference, pause));
  if (reference && !canBeReference(reference, main)) throw damagedHandover();
  return { teamId: lists.teamId, main, reference };
}
