import { awaitLogger } from '../awaitLogger';
import { unreachable } from '../loggerFailures';
import type { Socket, SocketListener } from '../sockets';

/** A socket whose answers can be awaited. */
export interface Channel {
  send(bytes: Uint8Array): void;
  /** The next datagram. */
  receive(): Promise<Uint8Array>;
  /** Exactly that many of the stream's next bytes. */
  read(length: number): Promise<Uint8Array>;
}

/** Closing takes no answer from the logger, so this is only for a socket that never says. */
const CLOSE_LIMIT_MS = 1_000;

/** Opens a socket for the length of `work`, and has closed it by the time that it settles. */
export async function withChannel<Result>(
  open: (listener: SocketListener) => Socket,
  silenceLimitMs: number,
  work: (channel: Channel) => Promise<Result>,
): Promise<Result> {
  const inbox = new Inbox(silenceLimitMs);
  const socket = open(inbox);
  try {
    await inbox.opened();
    return await work({ send: socket.send, receive: inbox.receive, read: inbox.read });
  } finally {
    socket.close();
    await inbox.ended();
  }
}

class Inbox implements SocketListener {
  private readonly pieces: Uint8Array[] = [];
  private readonly silenceLimitMs: number;
  private isOpen = false;
  private end: { cause: unknown } | null = null;
  private wake = (): void => {};

  constructor(silenceLimitMs: number) {
    this.silenceLimitMs = silenceLimitMs;
  }

  onOpen = (): void => {
    this.isOpen = true;
    this.wake();
  };

  onData = (bytes: Uint8Array): void => {
    this.pieces.push(bytes);
    this.wake();
  };

  onEnd = (cause?: unknown): void => {
    this.end ??= { cause };
    this.wake();
  };

  receive = async (): Promise<Uint8Array> => {
    for (;;) {
      const piece = this.pieces.shift();
      if (piece) return piece;
      await this.nextEvent(this.silenceLimitMs);
    }
  };

  read = async (length: number): Promise<Uint8Array> => {
    const bytes = new Uint8Array(length);
    for (let filled = 0; filled < length;) {
      const piece = await this.receive();
      const wanted = piece.subarray(0, length - filled);
      if (wanted.length < piece.length) this.pieces.unshift(piece.subarray(wanted.length));
      bytes.set(wanted, filled);
      filled += wanted.length;
    }
    return bytes;
  };

  async opened(): Promise<void> {
    while (!this.isOpen) await this.nextEvent(this.silenceLimitMs);
  }

  async ended(): Promise<void> {
    await this.nextEvent(CLOSE_LIMIT_MS).catch(() => {});
  }

  private async nextEvent(limitMs: number): Promise<void> {
    if (this.end) throw unreachable(this.end.cause);
    await awaitLogger(new Promise<void>((resolve) => (this.wake = resolve)), limitMs);
  }
}
