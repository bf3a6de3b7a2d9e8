import { tmpdir } from 'node:os';
import { createThrowAwayDatabase } from '../database';
import { startDevApi } from '../startDevApi';

let database;
let server;

function callFromBrowser(method, headers) {
  const init = { method, headers: { origin: 'http://localhost:8081', ...headers } };
  return fetch(`http://127.0.0.1:${server.port}/teams`, init);
}

beforeAll(async () => {
  database = await createThrowAwayDatabase();
  server = await startDevApi({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    filesDir: tmpdir(),
    smtpUrl: 'smtp://mail.invalid',
  });
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

it('lets the browser preview use every method of the API', async () => {
  const { headers } = await callFromBrowser('OPTIONS', {
    'access-control-request-method': 'PATCH',
  });

  expect(headers.get('access-control-allow-methods')).toBe('GET, POST, PUT, PATCH, DELETE');
});

it('lets the browser preview read a 401, so that it can refresh its token', async () => {
  const { status, headers } = await callFromBrowser('GET');

  expect(status).toBe(401);
  expect(headers.get('access-control-allow-origin')).toBe('*');
});
