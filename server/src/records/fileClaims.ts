import type { RecordKind, TaggedRecord } from '../../../domain/records/kinds';
import { storageKeyOf, storageKeysOf } from '../../../domain/references';
import type { Stores } from '../dependencies';
import type { FileLocation } from '../files/fileStores';
import { Refusal } from '../http/refusal';
import type { Scope } from './recordStores';

const KEY_FIELDS = new Map<RecordKind, string>([
  ['session', 'rawKey'],
  ['lap', 'sampleKey'],
  ['fileAsset', 'storageKey'],
]);

/** Follows the stored files that one edit's records take hold of and let go. */
export class FileClaims {
  private readonly stores: Stores;
  private readonly scope: Scope;
  private uploaded = new Set<string>();
  private readonly released = new Set<string>();

  constructor(stores: Stores, scope: Scope) {
    this.stores = stores;
    this.scope = scope;
  }

  async claim(records: TaggedRecord[]): Promise<void> {
    const keys = storageKeysOf(records);
    if (keys.length === 0) return;
    this.uploaded = new Set(await this.stores.uploads.claim(this.scope.id, keys));
  }

  requireUploaded(tagged: TaggedRecord): void {
    const key = storageKeyOf(tagged);
    if (key === null || this.uploaded.has(key)) return;
    throw new Refusal(409, 'Its file has not reached the server.', KEY_FIELDS.get(tagged.kind));
  }

  release(records: TaggedRecord[]): void {
    for (const key of storageKeysOf(records)) this.released.add(key);
  }

  async releaseStored(kind: RecordKind, ids: string[]): Promise<void> {
    if (KEY_FIELDS.has(kind)) this.release(await this.stores.records.get(this.scope, kind, ids));
  }

  /** Forgets the released files that no record holds, and returns where their bytes are. */
  async removeUnheld(): Promise<FileLocation[]> {
    if (this.released.size === 0) return [];
    const keys = [...this.released];
    const held = new Set<unknown>();
    for (const [kind, field] of KEY_FIELDS) {
      const holders = await this.stores.records.listHolding(this.scope, kind, field, keys);
      for (const { value } of holders) held.add(value);
    }
    const unheld = keys.filter((key) => !held.has(key));
    return this.stores.uploads.remove(this.scope.id, unheld);
  }
}
