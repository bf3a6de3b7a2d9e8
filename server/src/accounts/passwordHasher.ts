import { hash, verify } from '@node-rs/argon2';

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  verify(passwordHash: string, password: string): Promise<boolean>;
}

/** The library's defaults: Argon2id with 19 MiB and two passes. */
export const argon2Hasher: PasswordHasher = { hash, verify };
