import type { File } from 'expo-file-system';
import { Failure } from '../../lib/errors';
import type { OutsideFile } from '../services';

export function outsideFile(file: File, name: string, mime?: string): OutsideFile {
  return {
    name,
    mime: mime || file.type || 'application/octet-stream',
    size: file.size,
    async read() {
      try {
        return await file.bytes();
      } catch (cause) {
        const message = 'This file can’t be opened. Save it on the phone, then pick it again.';
        throw new Failure('storage', message, { cause });
      }
    },
  };
}
