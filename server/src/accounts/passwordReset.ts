import type { Credentials, ResetConfirmation } from '../../../domain/accounts';
import { guessAllowances, resetMailAllowances } from '../attempts/allowances';
import { countAttempt, limitGuess } from '../attempts/limitAttempts';
import type { Dependencies, Stores } from '../dependencies';
import { Refusal } from '../http/refusal';
import type { Mail } from '../mail/mailer';
import { randomCode } from '../randomCode';
import { replacePassword } from './accounts';
import { startSignIn } from './signIns';
import { hashResetCode } from './tokens';

const CODE_LENGTH = 8;
const CODE_LIFE_MINUTES = 30;
// Enough for slips of the thumb.
const TRIES_PER_CODE = 5;

function resetMail(to: string, code: string): Mail {
  const paragraphs = [
    'Enter this code in Kerbline to choose a new password:',
    code,
    `It works once, for ${CODE_LIFE_MINUTES} minutes. If you didn’t ask for it, ignore this e-mail.`,
  ];
  return { to, subject: 'Your Kerbline reset code', text: paragraphs.join('\n\n') };
}

/** Stores a new code and returns the mail that carries it, or null for an unknown address. */
export async function issueResetCode(
  dependencies: Dependencies,
  email: string,
  address: string,
): Promise<Mail | null> {
  await countAttempt(dependencies, resetMailAllowances(email, address));
  const code = randomCode(CODE_LENGTH);
  const codeHash = hashResetCode(dependencies, code);
  const expiresAt = new Date(dependencies.now().getTime() + CODE_LIFE_MINUTES * 60_000);

  return dependencies.database.transaction(async ({ accounts, resetCodes }) => {
    const account = await accounts.findByEmail(email);
    if (!account || !(await accounts.lock(account.id))) return null;
    await resetCodes.put({ userId: account.id, codeHash, expiresAt, tries: 0 });
    return resetMail(email, code);
  });
}

async function tryCode(
  dependencies: Dependencies,
  { accounts, resetCodes }: Stores,
  userId: string,
  code: string,
): Promise<boolean> {
  await accounts.lock(userId);
  const issued = await resetCodes.get(userId);
  if (!issued || issued.expiresAt <= dependencies.now()) return false;
  if (issued.tries >= TRIES_PER_CODE) return false;

  await resetCodes.put({ ...issued, tries: issued.tries + 1 });
  return issued.codeHash === hashResetCode(dependencies, code);
}

export async function confirmReset(
  dependencies: Dependencies,
  { email, code, newPassword }: ResetConfirmation,
  address: string,
): Promise<Credentials> {
  const allowances = guessAllowances('reset code', email, address);
  const credentials = await limitGuess(dependencies, allowances, async () => {
    const passwordHash = await dependencies.passwords.hash(newPassword);
    return dependencies.database.transaction(async (stores) => {
      const account = await stores.accounts.findByEmail(email);
      if (!account || !(await tryCode(dependencies, stores, account.id, code))) return undefined;
      await replacePassword(stores, account.id, passwordHash);
      return startSignIn(dependencies, stores, account);
    });
  });
  if (credentials) return credentials;
  throw new Refusal(
    400,
    'That code is wrong or has expired. Check it, or ask for a new one.',
    'code',
  );
}
