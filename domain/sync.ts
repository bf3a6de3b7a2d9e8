import type { RecordKey, TaggedRecord } from './records/kinds';

/**
 * `create` says that the sender had no such record, `update` that it had. Only a `create` made
 * after a deletion brings a record back, which lets a deleted run be imported again.
 */
export type Write =
  ({ action: 'create' | 'update' } & TaggedRecord) | ({ action: 'remove' } & RecordKey);

/** Writes that take effect together, and once however often they are sent. */
export interface Edit {
  id: string;
  /** How long ago the edit was made. The server dates it by its own clock. */
  ageMs: number;
  /**
   * Names the queue that the edit comes from. A queue is sent in order, so its later edit beats its
   * earlier one even where a slow request or a changed clock makes the ages say otherwise.
   */
  senderId?: string;
  writes: Write[];
}

/**
 * - `applied`: stored.
 * - `duplicate`: the team already has this session, so the import changed nothing.
 * - `superseded`: someone made a newer edit to the record.
 * - `deleted`: the record, or one that it belongs to, has been deleted.
 * - `waiting`: its session hasn't reached the server. Nothing was stored: send it again later.
 */
export type EditOutcome = 'applied' | 'duplicate' | 'superseded' | 'deleted' | 'waiting';

export interface EditReply {
  outcome: EditOutcome;
  /** A reader whose cursor has reached this number has seen the result. */
  cursor: number;
}

export type Change = ({ action: 'put' } & TaggedRecord) | ({ action: 'remove' } & RecordKey);

export interface ChangePage {
  changes: Change[];
  cursor: number;
  hasMore: boolean;
}
