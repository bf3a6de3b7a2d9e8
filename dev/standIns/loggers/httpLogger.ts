import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import {
  listen,
  type StandInControls,
  type StandInFile,
  type StandInLogger,
  type StandInOptions,
} from './standInLogger';

interface HttpControls extends StandInControls {
  /** Answers every download from its first byte, as a simple device does. */
  ignoresRange: boolean;
}

export type StandInHttpLogger = StandInLogger<HttpControls>;

const FIRMWARE = '2.4.1';

// The browser preview is served from another origin.
const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', '*'],
  ['Access-Control-Expose-Headers', 'Content-Range'],
]);

/** A logger that serves the routes in docs/loggers.md. */
export async function startHttpLogger({
  files,
  serial = 'KL-204817',
  host = '127.0.0.1',
  port = 0,
}: StandInOptions): Promise<StandInHttpLogger> {
  const controls: HttpControls = { files, fault: null, ignoresRange: false };

  const server = createServer((request, response) => {
    response.setHeaders(CORS_HEADERS);
    const file = controls.files.find(
      ({ name }) => request.url === `/files/${encodeURIComponent(name)}`,
    );
    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else if (request.url === '/info') sendJson(response, { serial, firmware: FIRMWARE });
    else if (request.url === '/files') sendJson(response, controls.files.map(listEntry));
    else if (file) sendFile(request, response, file.bytes, controls);
    else response.writeHead(404).end();
  });

  return {
    address: `${host}:${await listen(server, host, port)}`,
    serial,
    controls,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

function listEntry({ name, date, bytes }: StandInFile): object {
  return { name, date, size: bytes.length };
}

function sendJson(response: ServerResponse, body: object): void {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function sendFile(
  request: IncomingMessage,
  response: ServerResponse,
  bytes: Uint8Array,
  { fault, ignoresRange }: HttpControls,
): void {
  const range = ignoresRange ? null : request.headers.range?.match(/^bytes=(\d+)-$/);
  const fromByte = range ? Number(range[1]) : 0;
  if (range && fromByte >= bytes.length) {
    response.writeHead(416).end();
    return;
  }

  response.writeHead(range ? 206 : 200, {
    'Content-Type': 'application/octet-stream',
    'Content-Length': bytes.length - fromByte,
    ...(range && { 'Content-Range': `bytes ${fromByte}-${bytes.length - 1}/${bytes.length}` }),
  });
  if (!fault || fault.atByte >= bytes.length) {
    response.end(bytes.subarray(fromByte));
    return;
  }
  response.write(bytes.subarray(fromByte, fault.atByte), () => {
    if (fault.kind === 'drop') request.socket.end();
  });
}
