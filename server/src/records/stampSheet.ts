import type { RecordKey } from '../../../domain/records/kinds';
import type { Origin, Stamp } from './recordStores';

function nameOf({ kind, id }: RecordKey): string {
  return `${kind}/${id}`;
}

/** The stamps that one edit reads and changes, so that they are loaded once and saved once. */
export class StampSheet {
  private readonly stamps = new Map<string, Stamp>();
  private readonly origin: Origin;
  private readonly changeNumber: number;

  constructor(origin: Origin, changeNumber: number) {
    this.origin = origin;
    this.changeNumber = changeNumber;
  }

  load(stored: Stamp[]): void {
    for (const stamp of stored) if (!this.get(stamp)) this.set(stamp);
  }

  stateOf(key: RecordKey): 'unknown' | 'live' | 'removed' {
    const stamp = this.get(key);
    if (!stamp) return 'unknown';
    return stamp.removed ? 'removed' : 'live';
  }

  /** Whether another phone wrote or removed the record after this edit was made. */
  hasNewerChange(key: RecordKey): boolean {
    const stamp = this.get(key);
    return stamp !== undefined && stamp.editedAt > this.dateFor(key);
  }

  markWritten(key: RecordKey): void {
    this.set({ ...this.stampFor(key), removed: false });
  }

  markRemoved(key: RecordKey): void {
    this.set({ ...this.stampFor(key), removed: true });
  }

  /** Puts the record in the feed again, without making anyone's edit to it too old. */
  markTouched(key: RecordKey): void {
    const stamp = this.get(key);
    if (stamp) this.set({ ...stamp, changeNumber: this.changeNumber });
  }

  listChanged(): Stamp[] {
    return [...this.stamps.values()].filter((stamp) => stamp.changeNumber === this.changeNumber);
  }

  /** A phone sends its edits in order, so none is dated before its own last one to the record. */
  private dateFor(key: RecordKey): Date {
    const { editedAt, senderId } = this.origin;
    const last = this.get(key);
    const isOwn = senderId !== null && last?.senderId === senderId;
    return isOwn && last.editedAt > editedAt ? last.editedAt : editedAt;
  }

  private stampFor(key: RecordKey): Omit<Stamp, 'removed'> {
    const { origin, changeNumber } = this;
    return { ...key, senderId: origin.senderId, editedAt: this.dateFor(key), changeNumber };
  }

  private get(key: RecordKey): Stamp | undefined {
    return this.stamps.get(nameOf(key));
  }

  private set(stamp: Stamp): void {
    this.stamps.set(nameOf(stamp), stamp);
  }
}
