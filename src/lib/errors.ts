/**
 * - `offline`, `timeout`, `server`: the call may work later.
 * - `signedOut`: the sign-in has ended.
 * - `refused`: the server said no, and will again.
 * - `invalid`: a file or value can't be used.
 * - `logger`: the logger didn't answer, or stopped.
 * - `denied`: the user hasn't allowed the access.
 * - `storage`: the phone couldn't store or find something.
 */
export type FailureKind =
  | 'offline'
  | 'timeout'
  | 'server'
  | 'signedOut'
  | 'refused'
  | 'invalid'
  | 'logger'
  | 'denied'
  | 'storage';

const DEFAULT_MESSAGES: Record<FailureKind, string> = {
  offline: 'This needs the internet. Check your connection and try again.',
  timeout: 'The server took too long to answer.',
  server: 'The server has a problem. Try again in a moment.',
  signedOut: 'Your sign-in has ended. Sign in again.',
  refused: 'The server refused this change.',
  invalid: 'This file can’t be read.',
  logger: 'Logger not reachable, check you are on its Wi-Fi',
  denied: 'Kerbline isn’t allowed to do this. You can allow it in the phone’s settings.',
  storage: 'The phone couldn’t save this. Free up some space and try again.',
};

interface FailureDetails {
  /** The form field at fault. */
  field?: string;
  /** The HTTP status, when the server answered. */
  status?: number;
  cause?: unknown;
}

/** An error that the app expects. Its message is written for the user. */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly field?: string;
  readonly status?: number;

  constructor(kind: FailureKind, message = DEFAULT_MESSAGES[kind], details: FailureDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'Failure';
    this.kind = kind;
    this.field = details.field;
    this.status = details.status;
  }
}

export function isFailure(error: unknown, ...kinds: FailureKind[]): error is Failure {
  return error instanceof Failure && kinds.includes(error.kind);
}

/** The sentence to show for any error. The text of an unexpected one never reaches the screen. */
export function messageOf(error: unknown): string {
  return error instanceof Failure ? error.message : 'Something went wrong. Try again.';
}

/** A `Failure` is the user's to read, and no fault in the app. */
export function reportUnexpected(reporter: { report(error: unknown): void }, error: unknown): void {
  if (!(error instanceof Failure)) reporter.report(error);
}
