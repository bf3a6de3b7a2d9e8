import { strFromU8, strToU8 } from 'fflate';
import { viewOf } from '../../../telemetry/formats/arrays';
import { unreadableAnswer } from '../loggerFailures';
import { taggedFrame } from './frames';

// These are all that the app ever sends. Other commands set the clock or may erase recordings.
export const KEEPALIVE = strToU8('aim-ka');
export const HELLO = taggedFrame('STCP', Uint8Array.of(0, 0, 0, 0, 6, 8, 0, 0));
export const LIST_COMMAND = command({ operation: 0x24, family: 2, status: 1 });
export const GOODBYE = command({ operation: 0x01, family: 0, status: 0x0a00 });

export function readCommand(fileName: string): Uint8Array {
  return command({ operation: 0x02, family: 4, status: 1 }, `1:/mem/${fileName}`);
}

export function chunkRequest(offset: number): Uint8Array {
  const payload = new Uint8Array(4);
  viewOf(payload).setUint32(0, offset, true);
  return taggedFrame('STCP', payload);
}

function command(
  { operation, family, status }: { operation: number; family: number; status: number },
  path = '',
): Uint8Array {
  const payload = new Uint8Array(64);
  const view = viewOf(payload);
  view.setUint16(8, operation, true);
  view.setUint16(10, family, true);
  view.setUint32(24, status, true);
  // The last byte stays zero, to end the path.
  payload.set(strToU8(path, true).subarray(0, 31), 32);
  return taggedFrame('STNC', payload);
}

export const ECHO_STATUS = { accepted: 0x0a09, ready: 0x0a11, nothingThere: 0x0a1d };

/** The logger answers each keepalive with who it is. */
export function serialOf(reply: Uint8Array): string {
  expectOfMyChron(reply.length >= 100 && strFromU8(reply.subarray(84, 87), true) === 'idn');
  return String(viewOf(reply).getUint32(96, true));
}

export function checkGreeting(payload: Uint8Array): void {
  expectOfMyChron(payload[4] === 6 && payload[5] === 9);
}

/** The logger sends a command back with its progress, and at last the size of its answer. */
export function parseEcho(payload: Uint8Array): { status: number; size: number } {
  expectOfMyChron(payload.length === 64);
  const view = viewOf(payload);
  return { status: view.getUint32(24, true), size: view.getUint32(16, true) };
}

export function parseChunk(payload: Uint8Array): { offset: number; bytes: Uint8Array } {
  expectOfMyChron(payload.length > 4);
  return { offset: viewOf(payload).getUint32(0, true), bytes: payload.subarray(4) };
}

function expectOfMyChron(isAsExpected: boolean): void {
  if (!isAsExpected) throw unreadableAnswer('it isn’t a MyChron’s');
}
