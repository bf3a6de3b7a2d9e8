import { createStore, type StoreApi } from 'zustand/vanilla';
import { isFailure, messageOf } from '../../lib/errors';
import { StoredList } from '../storage/storedList';
import type { JsonStore } from '../storage/jsonStore';
import { createLock } from '../../lib/concurrency';
import type { ImportJob } from './importJob';

/** By the id of each job that is being downloaded or read: how far that step is, 0 to 1. */
type StepProgress = Readonly<Record<string, number | undefined>>;

/** The import jobs, oldest first. A change is stored before it shows. */
export class JobStore {
  readonly state: StoreApi<readonly ImportJob[]>;
  readonly progress = createStore<StepProgress>(() => ({}));
  private readonly withLock = createLock();

  private constructor(private readonly stored: StoredList<ImportJob>) {
    this.state = createStore(() => stored.items);
  }

  static async open(jsonStore: JsonStore): Promise<JobStore> {
    return new JobStore(await StoredList.open<ImportJob>(jsonStore));
  }

  all(): readonly ImportJob[] {
    return this.state.getState();
  }

  find(id: string): ImportJob | undefined {
    return this.all().find((job) => job.id === id);
  }

  add(job: ImportJob): Promise<void> {
    return this.withLock(async () => {
      await this.stored.put(job);
      this.state.setState([...this.all(), job], true);
    });
  }

  /** Does nothing to a job that has been discarded meanwhile. */
  update(id: string, change: Partial<ImportJob>): Promise<void> {
    return this.withLock(async () => {
      const job = this.find(id);
      if (!job) return;
      await this.stored.put({ ...job, ...change });
      this.show(id, change);
    });
  }

  /** A phone that is too full to store the failure still shows it. */
  fail(id: string, error: unknown): Promise<void> {
    const failure = { message: messageOf(error), isBadFile: isFailure(error, 'invalid') };
    return this.update(id, { failure }).catch(() => this.show(id, { failure }));
  }

  remove(id: string): Promise<void> {
    return this.withLock(async () => {
      await this.stored.remove(id);
      this.state.setState((jobs) => jobs.filter((job) => job.id !== id), true);
    });
  }

  /** Whole percents only, since each change redraws the job's row. */
  showProgress(id: string, fraction: number | undefined): void {
    const rounded = fraction && Math.floor(fraction * 100) / 100;
    if (rounded !== this.progress.getState()[id]) this.progress.setState({ [id]: rounded });
  }

  private show(id: string, change: Partial<ImportJob>): void {
    const jobs = this.all().map((job) => (job.id === id ? { ...job, ...change } : job));
    this.state.setState(jobs, true);
  }
}
