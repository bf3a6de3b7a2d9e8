import { strFromU8 } from 'fflate';
import { SILENCE_LIMIT_MS } from '../awaitLogger';
import type { Download, LoggerClient } from '../loggerClient';
import { fileChanged, fileGone } from '../loggerFailures';
import type { Sockets } from '../sockets';
import type { Transfer } from './conversation';
import { myChronLink } from './link';
import { LIST_COMMAND, readCommand, serialOf } from './messages';
import { parseRecordingList } from './recordingList';

/** Reads from an AiM MyChron 5 or 6, and changes nothing on it. */
export function myChronClient(
  address: string,
  sockets: Sockets,
  silenceLimitMs = SILENCE_LIMIT_MS,
): LoggerClient {
  const link = myChronLink(address, sockets, silenceLimitMs);

  return {
    probe: async () => ({ serial: serialOf(await link.identify()), firmware: null }),

    listFiles: async () => parseRecordingList(await link.run(LIST_COMMAND, takeText)),

    async download(download) {
      if (download.fromByte === download.file.size) return;
      const command = readCommand(download.file.name);
      const outcome = await link.run(command, (transfer) => takeFile(transfer, download));
      if (outcome === 'cannotResume') {
        await link.run(command, (transfer) => takeFile(transfer, { ...download, fromByte: 0 }));
      }
    },
  };
}

async function takeText(transfer: Transfer | null): Promise<string> {
  // As Latin-1, a byte is a character, so the length so far is the next offset.
  let text = '';
  while (transfer && text.length < transfer.size) {
    text += strFromU8(await transfer.chunkAt(text.length), true);
  }
  return text;
}

async function takeFile(
  transfer: Transfer | null,
  { file, fromByte, onChunk }: Download,
): Promise<'whole' | 'cannotResume'> {
  if (!transfer) throw fileGone();
  if (transfer.size !== file.size) throw fileChanged();

  let offset = fromByte;
  while (offset < file.size) {
    // No logger has been seen starting above zero, so it may refuse or ignore the request.
    const isResuming = offset === fromByte && fromByte > 0;
    const chunk = transfer.chunkAt(offset);
    const bytes = await (isResuming ? chunk.catch(() => null) : chunk);
    if (!bytes) return 'cannotResume';
    await onChunk(bytes, offset);
    offset += bytes.length;
  }
  return 'whole';
}
