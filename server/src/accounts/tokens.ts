import { createHash, createHmac, randomBytes } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../dependencies';

const ACCESS_TOKEN_LIFE_MS = 15 * 60_000;

export function signAccessToken(
  { tokenSecret, now }: Dependencies,
  signInId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(signInId)
    .setExpirationTime(new Date(now().getTime() + ACCESS_TOKEN_LIFE_MS))
    .sign(Buffer.from(tokenSecret));
}

/** The id of the token's sign-in, unless the token is forged or has expired. */
export async function readAccessToken(
  { tokenSecret, now }: Dependencies,
  token: string,
): Promise<string | undefined> {
  try {
    const options = { algorithms: ['HS256'], currentDate: now() };
    const { payload } = await jwtVerify(token, Buffer.from(tokenSecret), options);
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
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
