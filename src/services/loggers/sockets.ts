export interface Endpoint {
  host: string;
  port: number;
}

export interface SocketListener {
  /** The socket can be sent to from now on. */
  onOpen(): void;
  onData(bytes: Uint8Array): void;
  /** The socket couldn't open, has failed, or was closed. May be called more than once. */
  onEnd(cause?: unknown): void;
}

export interface Socket {
  send(bytes: Uint8Array): void;
  /** Sends what is still waiting, then closes. Safe in any state. */
  close(): void;
}

/** The phone's sockets, or Node's. */
export interface Sockets {
  openTcp(endpoint: Endpoint, listener: SocketListener): Socket;
  openUdp(endpoint: Endpoint, listener: SocketListener): Socket;
}
