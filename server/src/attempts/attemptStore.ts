interface Attempt {
  key: string;
  limit: number;
  at: Date;
  /** When the count starts again, if this attempt is the first under its key. */
  expiresAt: Date;
}

export interface AttemptStore {
  /** Counts the attempt in one step, unless the key has reached its limit. */
  take(attempt: Attempt): Promise<boolean>;
  giveBack(key: string): Promise<void>;
  removeExpired(at: Date): Promise<void>;
}
