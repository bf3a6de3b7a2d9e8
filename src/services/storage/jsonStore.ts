import { Failure } from '../../lib/errors';
import type { KeyValueStorage } from '../services';

/** Every key starts with this. A release that changes a stored shape migrates to a new version. */
const FORMAT_PREFIX = 'kerbline/v1/';

/** Runs a write to the phone, unless its owner has closed: it might undo a sign-out's wipe. */
export async function writeToPhone(closed: AbortSignal, write: () => Promise<void>): Promise<void> {
  if (closed.aborted) throw new Failure('signedOut');
  try {
    await write();
  } catch (cause) {
    throw cause instanceof Failure ? cause : new Failure('storage', undefined, { cause });
  }
}

function parseOrNull(json: string | null): unknown {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/** The JSON values under one prefix of the phone's storage. A damaged value reads as null. */
export class JsonStore {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly closed = new AbortController().signal,
    private readonly prefix = FORMAT_PREFIX,
  ) {}

  within(name: string, closed = this.closed): JsonStore {
    return new JsonStore(this.storage, closed, `${this.prefix}${name}/`);
  }

  async read<Value>(name: string): Promise<Value | null> {
    const [[, json]] = await this.storage.multiGet([this.prefix + name]);
    return parseOrNull(json) as Value | null;
  }

  async entries<Value>(): Promise<[name: string, value: Value | null][]> {
    const keys = await this.keys();
    const stored = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return stored.map(([key, json]) => [
      key.slice(this.prefix.length),
      parseOrNull(json) as Value | null,
    ]);
  }

  async values<Value>(): Promise<Value[]> {
    const entries = await this.entries<Value>();
    return entries.map(([, value]) => value).filter((value) => value !== null);
  }

  async write(values: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(values).map(([name, value]): [string, string] => [
      this.prefix + name,
      JSON.stringify(value),
    ]);
    if (entries.length > 0) await writeToPhone(this.closed, () => this.storage.multiSet(entries));
  }

  async remove(names: string[]): Promise<void> {
    const keys = names.map((name) => this.prefix + name);
    if (keys.length > 0) await writeToPhone(this.closed, () => this.storage.multiRemove(keys));
  }

  /** Removes everything under the prefix, also after closing. */
  async wipe(): Promise<void> {
    const keys = await this.keys();
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async keys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix));
  }
}
