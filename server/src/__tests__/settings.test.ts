import { readSettings } from '../settings';

const COMPLETE = {
  DATABASE_URL: 'postgresql://db.example.com/kerbline',
  PORT: '8080',
  TOKEN_SECRET: 'x'.repeat(32),
  FILES_DIR: 'files',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Kerbline <kerbline@example.com>',
};

it('reads the six settings, and trusts only a proxy on the same machine', () => {
  expect(readSettings(COMPLETE)).toMatchObject({ PORT: 8080, TRUSTED_PROXIES: 'loopback' });
});

it.each(Object.keys(COMPLETE))('names %s when it is missing or empty', (name) => {
  for (const value of [undefined, '']) {
    expect(() => readSettings({ ...COMPLETE, [name]: value })).toThrow(
      new Error(`${name} is missing.`),
    );
  }
});

it.each([
  ['DATABASE_URL', 'kerbline', 'DATABASE_URL must start with postgresql://.'],
  ['PORT', 'eighty', 'PORT must be a port number.'],
  ['PORT', '70000', 'PORT must be a port number.'],
  ['TOKEN_SECRET', 'short', 'TOKEN_SECRET needs at least 32 characters.'],
  ['SMTP_URL', 'user:password@mail', 'SMTP_URL must be an smtp:// or smtps:// address.'],
  ['MAIL_FROM', 'Kerbline', 'MAIL_FROM must be an e-mail address.'],
])('says what is wrong with a %s of %j, without quoting it', (name, value, message) => {
  expect(() => readSettings({ ...COMPLETE, [name]: value })).toThrow(new Error(message));
});
