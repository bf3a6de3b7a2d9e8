import { v5 as uuidFromName } from 'uuid';

// Stored ids depend on this value, so it never changes.
const KERBLINE_NAMESPACE = '7c1f6f0e-52b4-4d0b-9a55-3f1de0c8a6b1';

/** Two offline phones derive the same id for the same thing, so it reaches the team once. */
export function derivedId(...parts: (string | number)[]): string {
  return uuidFromName(parts.join('/'), KERBLINE_NAMESPACE);
}

export function sessionIdOf(teamId: string, fileSha256: string): string {
  return derivedId('session', teamId, fileSha256);
}

export function lapIdOf(sessionId: string, lapNumber: number): string {
  return derivedId('lap', sessionId, lapNumber);
}

export function loggerIdOf(teamId: string, serial: string): string {
  return derivedId('logger', teamId, serial);
}

export function favoriteIdOf(userId: string, circuitId: string): string {
  return derivedId('favorite', userId, circuitId);
}
