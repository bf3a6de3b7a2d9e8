import type { Readable } from 'node:stream';

/** Where a file's bytes are. The server makes `contentId`, so no user's text becomes a path. */
export interface FileLocation {
  teamId: string;
  contentId: string;
}

export interface FileStore {
  /** Returns the size in bytes. If `content` throws, nothing is left behind. */
  write(location: FileLocation, content: AsyncIterable<Uint8Array>): Promise<number>;
  read(location: FileLocation): Promise<Readable | undefined>;
  remove(locations: FileLocation[]): Promise<void>;
  removeAllOf(teamId: string): Promise<void>;
}

/** The database's entry for a stored file. Its `id` is the storage key that records hold. */
export interface Upload extends FileLocation {
  id: string;
  sizeBytes: number;
  uploadedAt: Date;
  /** Whether a record has ever pointed at it. */
  claimed: boolean;
}

export interface UploadStore {
  /** False if the team already has a file with this id. */
  add(upload: Upload): Promise<boolean>;
  /** Looks in the user's teams. Should two have the id, the first to upload it wins. */
  findFor(userId: string, id: string): Promise<Upload | undefined>;
  /** Marks these files as claimed, and returns the ids of those that the team has. */
  claim(teamId: string, ids: string[]): Promise<string[]>;
  remove(teamId: string, ids: string[]): Promise<FileLocation[]>;
  removeUnclaimed(uploadedBefore: Date): Promise<FileLocation[]>;
}
