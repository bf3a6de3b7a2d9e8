import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Cryptography } from '../services';

export const cryptography: Cryptography = {
  newId: randomUUID,
  async sha256(bytes) {
    // The type only rules out SharedArrayBuffer, which Hermes lacks. A copy could cost 25 MB.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
