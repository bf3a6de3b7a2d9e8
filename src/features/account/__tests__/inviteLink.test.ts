import { codeInInviteLink } from '../inviteLink';

it.each([
  'kerbline://join/ABCD2345',
  'Kerbline://join/abcd2345',
  'kerbline://join/ABCD2345/',
  'kerbline://join/ABCD2345?from=chat',
  'Join us: kerbline://join/ABCD2345 See you on Sunday',
  'kerbline://join/ABCD2345.',
])('reads the code in "%s"', (text) => {
  expect(codeInInviteLink(text)).toBe('ABCD2345');
});

it.each(['kerbline://join/', 'kerbline://join/ABCD', 'kerbline://session/ABCD2345'])(
  'finds no code in "%s"',
  (text) => {
    expect(codeInInviteLink(text)).toBeNull();
  },
);
