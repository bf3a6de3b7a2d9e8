import type { User } from '../../../domain/accounts';
import type { ApiClient } from '../api/client';
import type { Services } from '../services';
import type { JsonStore } from '../storage/jsonStore';

/** What each part of a signed-in user's workspace is built from. */
export interface UserContext {
  services: Services;
  user: User;
  api: ApiClient;
  /** The user's part of the phone's storage, and of its files. Signing out wipes both. */
  jsonStore: JsonStore;
  folder: string;
  /** Aborts when the user signs out or the app stops. */
  closed: AbortSignal;
  /** Tells the server which edits come from this phone, so it keeps them in order. */
  senderId: string;
  newId: () => string;
  nowMs: () => number;
  onNotice: (message: string) => Promise<void>;
}
