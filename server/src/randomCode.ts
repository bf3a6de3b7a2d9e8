import { randomInt } from 'node:crypto';

// People read codes aloud and type them, so there is no 0, O, 1, I or L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function randomCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
