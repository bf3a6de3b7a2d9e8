import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TaggedRecord } from '../../../../domain/records/kinds';
import { storageKeysOf } from '../../../../domain/references';
import type { Write } from '../../../../domain/sync';
import { createLock } from '../../../lib/concurrency';
import type { JsonStore } from '../../storage/jsonStore';
import { recordsIn } from '../keys';
import { importedSessionOf, type QueuedEdit } from '../queuedEdit';
import type { Records } from '../records';
import {
  flatten,
  flattenOnto,
  openLayers,
  unneededFiles,
  type ImportReceipt,
  type Layers,
  type Shown,
} from './layers';

export interface BookState {
  records: Records;
  queue: readonly QueuedEdit[];
  /** An import is either in the queue or here, never in both. */
  receipts: readonly ImportReceipt[];
}

export interface BookOptions {
  jsonStore: JsonStore;
  files: {
    sizeOf(storageKey: string): Promise<number | null>;
    remove(storageKeys: readonly string[]): Promise<void>;
  };
  newId: () => string;
  nowMs: () => number;
  /** Called with a sentence about an edit that didn't take effect. */
  onNotice: (message: string) => Promise<void>;
}

/** The inside of a record book: its stored layers, changed by one piece of work at a time. */
export class LayerStack {
  readonly state: StoreApi<BookState>;
  readonly withLock = createLock();
  /** Pages are stored as they come but shown together, so that screens never get half a sync. */
  hasUnshownPages = false;

  private constructor(
    readonly options: BookOptions,
    readonly layers: Layers,
    public shown: Shown,
  ) {
    this.state = createStore(() => this.currentState());
  }

  static async open(options: BookOptions): Promise<LayerStack> {
    const layers = await openLayers(options.jsonStore);
    return new LayerStack(options, layers, await flatten(layers));
  }

  /** Stores a new edit, then shows it. */
  async enqueue(writes: Write[], uploads: QueuedEdit['uploads'] = []): Promise<void> {
    const { newId, nowMs } = this.options;
    const edit = { id: newId(), madeAtMs: nowMs(), writes, uploads };
    await this.layers.queue.put({ ...edit, uploadedCount: 0, uploadRounds: 1, answer: null });
    this.shown = await flattenOnto(this.shown, writes, this.layers);
    this.publish();
  }

  async amendEdit(id: string, change: (edit: QueuedEdit) => Partial<QueuedEdit>): Promise<void> {
    const edit = this.layers.queue.find(id);
    if (edit) await this.layers.queue.put({ ...edit, ...change(edit) });
    this.publish();
  }

  /** Leaves only `writes` in a queued edit, and drops an edit that is left with none. */
  async reduceEdit(edit: QueuedEdit, writes: Write[]): Promise<void> {
    const storageKeys = storageKeysOf(recordsIn(writes));
    const uploads = edit.uploads.filter(({ storageKey }) => storageKeys.includes(storageKey));
    if (writes.length === 0) await this.layers.queue.remove(edit.id);
    else await this.layers.queue.put({ ...edit, writes, uploads, uploadedCount: 0 });
    await this.releaseFiles(recordsIn(edit.writes));
  }

  /** Removes the files of records that have left a layer, unless another still needs them. */
  releaseFiles(records: readonly TaggedRecord[]): Promise<void> {
    return this.options.files.remove(unneededFiles(this.layers, records));
  }

  /** Shows the layers as they are now. */
  async showLayers(): Promise<void> {
    this.shown = await flatten(this.layers, this.shown.tables);
    this.hasUnshownPages = false;
    this.publish();
  }

  publish(): void {
    this.state.setState(this.currentState());
  }

  private currentState(): BookState {
    const { queue, receipts } = this.layers;
    const underWay = new Set(queue.items.map((edit) => importedSessionOf(edit)?.id));
    return {
      records: this.shown.records,
      queue: queue.items,
      receipts: receipts.items.filter(({ id }) => !underWay.has(id)),
    };
  }
}
