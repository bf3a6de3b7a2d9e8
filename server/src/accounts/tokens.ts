import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Dependencies } from '../dependencies';

const ACCESS_TOKEN_LIFE_MS = 15 * 60_000;

export function signAccessToken({ tokenSecret, now }: Dependencies, signInId: string): string {
  const sign = createSigner({
    key: tokenSecret,
    algorithm: 'HS256',
    clockTimestamp: now().getTime(),
    expiresIn: ACCESS_TOKEN_LIFE_MS,
  });
  return sign({ sub: signInId });
}

/** The reader gives the id of a token's sign-in, unless the token is forged or has expired. */
export function accessTokenReader({
  tokenSecret,
  now,
}: Dependencies): (token: string) => string | undefined {
  // A verifier is slow to make and can't be given a running clock, so expiry is checked below.
  const verify = createVerifier({
    key: tokenSecret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  return (token) => {
    try {
      const { sub, exp } = verify(token);
      return now().getTime() <= exp * 1000 ? sub : undefined;
    } catch (error) {
      if (error instanceof TokenError) return undefined;
      throw error;
    }
  };
}

export function firstRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token always has the same successor, so a repeated or late refresh undoes nothing. */
export function refreshTokenAfter({ tokenSecret }: Dependencies, refreshToken: string): string {
  return createHmac('sha256', tokenSecret).update(`refresh ${refreshToken}`).digest('base64url');
}

export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

/** Keyed, because a code is short enough to be found from a plain hash. */
export function hashResetCode({ tokenSecret }: Dependencies, code: string): string {
  return createHmac('sha256', tokenSecret).update(`reset ${code}`).digest('hex');
}
