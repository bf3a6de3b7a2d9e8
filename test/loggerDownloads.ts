import { createHash } from 'node:crypto';

/** Three full MyChron chunks and part of a fourth. The bytes' pattern is out of step with them. */
export const RUN = {
  name: 'a_0001.xrz',
  date: '2026-05-17T09:30:00',
  bytes: Uint8Array.from({ length: 200_000 }, (_, index) => index % 251),
};

export function listed({ name, date, bytes }) {
  return { name, date, size: bytes.length, position: null };
}

export function hashOf(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The phone's copy of a file: each `fetchWith` goes on from the bytes that it has. */
export function copyOf(file, { bytesHeld = 0 } = {}) {
  const copy = {
    bytes: file.bytes.subarray(0, bytesHeld),
    offsets: [],
    fetchWith: (client) =>
      client.download({
        file: listed(file),
        fromByte: copy.bytes.length,
        async onChunk(bytes, offset) {
          copy.offsets.push(offset);
          copy.bytes = Buffer.concat(offset === 0 ? [bytes] : [copy.bytes, bytes]);
        },
      }),
  };
  return copy;
}
