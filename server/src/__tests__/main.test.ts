import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createThrowAwayDatabase, runSql } from '../../../dev/database';
import {
  accepted,
  anEmail,
  client,
  PASSWORD,
  signUp,
  statusesOf,
} from '../../../test/server/client';
import { startServerProcess, TOKEN_SECRET } from '../../../test/server/serverProcess';

const inbox = new EventEmitter();
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  async onData(stream, _session, done) {
    inbox.emit('mail', await simpleParser(stream));
    done();
  },
});

let database;
let settings;
let server;

beforeAll(async () => {
  database = await createThrowAwayDatabase();
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  settings = {
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  };
  server = await startServerProcess(settings);
});

afterAll(async () => {
  await server.stop();
  await new Promise((resolve) => smtp.close(resolve));
  await database.drop();
});

async function askForReset({ post, email }) {
  const [[mail]] = await Promise.all([once(inbox, 'mail'), post('/auth/reset', { email })]);
  return { mail, code: mail.text.match(/^[A-Z0-9]{8}$/m)[0] };
}

it('answers a health check, and sends a browser no CORS headers', async () => {
  const response = await client(server, { origin: 'https://example.com' }).send('/health');

  expect(await response.json()).toEqual({ status: 'ok' });
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
});

it('names the missing settings and exits', async () => {
  await expect(startServerProcess({ DATABASE_URL: '', MAIL_FROM: '' })).rejects.toThrow(
    new Error('Exit code 1. The server stopped: DATABASE_URL is missing. MAIL_FROM is missing.'),
  );
});

it('mails a working reset code over SMTP', async () => {
  const user = await signUp(server);

  const { mail, code } = await askForReset(user);

  expect(mail.to.text).toBe(user.email);
  expect(mail.from.value).toEqual([{ name: 'Kerbline', address: 'kerbline@example.com' }]);
  const form = { email: user.email, code, newPassword: PASSWORD };
  expect((await user.post('/auth/reset/confirm', form)).status).toBe(200);
});

it('stores a password as Argon2id, and no token or code as it is', async () => {
  const user = await signUp(server);
  const { code } = await askForReset(user);

  const { rows } = await runSql(
    database.url,
    `select * from sign_ins join reset_codes using (user_id) join users on users.id = user_id
     where user_id = $1`,
    [user.id],
  );

  expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  for (const secret of [PASSWORD, user.refreshToken, code]) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});

it('lets no secret reach the log or the answer, even when a query fails', async () => {
  await runSql(
    database.url,
    `alter table users add constraint planted check (display_name <> 'Fails')`,
  );
  const logged = await startServerProcess(settings);
  const user = await signUp(logged);
  const { email, token, refreshToken } = user;
  const { code } = await askForReset(user);
  await user.post('/auth/refresh', { refreshToken });
  await user.post('/auth/reset/confirm', { email, code, newPassword: PASSWORD });

  const form = { email: anEmail(), password: PASSWORD, displayName: 'Fails' };
  const failure = await user.post('/auth/signup', form);
  await logged.stop();

  const message = 'The server had a problem. Try again in a moment.';
  expect(failure).toEqual({ status: 500, body: { message } });
  expect(logged.output()).toContain('planted');
  for (const secret of [PASSWORD, token, refreshToken, code, TOKEN_SECRET, '$argon2', '@example']) {
    expect(logged.output()).not.toContain(secret);
  }
});

it('carries on after PostgreSQL has dropped its connections', async () => {
  const user = await signUp(server);
  accepted(await user.get('/teams'));

  await runSql(
    database.url,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );

  // A request may still meet a connection whose end the server hasn't noticed yet.
  expect(await statusesOf(3, () => user.get('/teams'))).toContain(200);
});
