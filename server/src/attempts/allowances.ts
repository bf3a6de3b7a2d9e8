import ipaddr from 'ipaddr.js';

/** How many attempts may be counted under one key. */
export interface Allowance {
  key: string;
  limit: number;
}

// The lower limit comes first, so a guesser at one address can't lock the real user out.
const PER_SUBJECT_AT_ONE_ADDRESS = 10;
const PER_SUBJECT = 15;
// A whole paddock may share one address, so this only stops a sweep over many accounts.
const PER_ADDRESS = 200;
const RESET_MAILS_PER_INBOX = 5;

/** An IPv6 subscriber is given a whole /64, so that counts as one address. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}

function perAddress(action: string, address: string): Allowance {
  return { key: `${action} from ${networkOf(address)}`, limit: PER_ADDRESS };
}

/** `subject` is the e-mail address or the user that the guesses are counted against. */
export function guessAllowances(
  secret: 'password' | 'reset code' | 'invite code',
  subject: string,
  address: string,
): Allowance[] {
  return [
    {
      key: `${secret} of ${subject} from ${networkOf(address)}`,
      limit: PER_SUBJECT_AT_ONE_ADDRESS,
    },
    { key: `${secret} of ${subject}`, limit: PER_SUBJECT },
    perAddress(secret, address),
  ];
}

export function resetMailAllowances(email: string, address: string): Allowance[] {
  return [{ key: `mail to ${email}`, limit: RESET_MAILS_PER_INBOX }, perAddress('mail', address)];
}

export function signUpAllowances(address: string): Allowance[] {
  return [perAddress('sign-up', address)];
}
