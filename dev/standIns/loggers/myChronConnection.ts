import type { Socket } from 'node:net';
import { taggedFrame } from '../../../src/services/loggers/myChron/frames';
import { ECHO_STATUS } from '../../../src/services/loggers/myChron/messages';
import { recordingList } from './myChronFiles';
import type { StandInControls } from './standInLogger';

export interface MyChronControls extends StandInControls {
  /** What it does when a transfer's first request isn't for byte 0. A real one's way is unknown. */
  onResume: 'continue' | 'startOver' | 'hangUp';
}

/** What the logger has seen of its clients. */
export interface MyChronLog {
  operations: number[];
  keepaliveCount: number;
}

export interface MyChronState {
  controls: MyChronControls;
  log: MyChronLog;
  client: Socket | null;
}

const CHUNK_BYTES = 65_472;
const OPERATION = { goodbye: 0x01, read: 0x02, list: 0x24 };

export function serveConnection(socket: Socket, state: MyChronState): void {
  const { controls, log } = state;
  let transfer: { bytes: Uint8Array; isFile: boolean; hasStarted: boolean } | undefined;

  function greet(): void {
    if (state.client?.readable) return void socket.destroy();
    state.client = socket;
    socket.write(taggedFrame('STCP', Uint8Array.of(0, 0, 0, 0, 6, 9, 0, 0)));
  }

  function obey(command: Buffer): void {
    const operation = command.readUInt16LE(8);
    log.operations.push(operation);
    if (operation === OPERATION.goodbye) return void socket.destroy();
    const bytes = contentFor(command, controls);
    transfer = bytes && { bytes, isFile: operation === OPERATION.read, hasStarted: false };
    socket.write(echo(command, ECHO_STATUS.accepted));
    socket.write(echo(command, bytes ? ECHO_STATUS.ready : ECHO_STATUS.nothingThere, bytes));
  }

  function sendChunk(wantedOffset: number): void {
    if (!transfer) return;
    const response = wantedOffset > 0 && !transfer.hasStarted ? controls.onResume : 'continue';
    if (response === 'hangUp') return void socket.destroy();
    transfer.hasStarted = true;

    const offset = response === 'startOver' ? 0 : wantedOffset;
    const bytes = transfer.bytes.subarray(offset, offset + CHUNK_BYTES);
    const frame = chunkFrame(offset, bytes);
    const fault = transfer.isFile ? controls.fault : null;
    if (!fault || fault.atByte >= offset + bytes.length) return void socket.write(frame);
    socket.write(frame.subarray(0, Math.max(0, fault.atByte - offset)));
    if (fault.kind === 'drop') socket.destroySoon();
  }

  onPayloads(socket, (payload) => {
    if (payload.length === 8) greet();
    else if (payload.length === 64) obey(payload);
    else if (payload.length === 4) sendChunk(payload.readUInt32LE());
  });
}

function onPayloads(socket: Socket, onPayload: (payload: Buffer) => void): void {
  let unread = Buffer.alloc(0);
  socket.on('data', (bytes) => {
    unread = Buffer.concat([unread, bytes]);
    while (unread.length >= 20 && unread.length >= 20 + unread.readUInt32LE(6)) {
      const payloadEnd = 12 + unread.readUInt32LE(6);
      onPayload(unread.subarray(12, payloadEnd));
      unread = unread.subarray(payloadEnd + 8);
    }
  });
}

function contentFor(command: Buffer, { files }: MyChronControls): Uint8Array | undefined {
  if (command.readUInt16LE(8) === OPERATION.list) return recordingList(files);
  const [path] = command.toString('latin1', 32).split('\0');
  return files.find(({ name }) => path === `1:/mem/${name}`)?.bytes;
}

function echo(command: Buffer, status: number, content?: Uint8Array): Uint8Array {
  const payload = Buffer.from(command);
  payload.writeUInt32LE(content?.length ?? 0, 16);
  payload.writeUInt32LE(CHUNK_BYTES, 20);
  payload.writeUInt32LE(status, 24);
  return taggedFrame('STCP', payload);
}

function chunkFrame(offset: number, bytes: Uint8Array): Uint8Array {
  const payload = Buffer.concat([Buffer.alloc(4), bytes]);
  payload.writeUInt32LE(offset);
  return taggedFrame('STCP', payload);
}
