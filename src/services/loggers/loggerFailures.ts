import { Failure } from '../../lib/errors';

export function unreachable(cause?: unknown): Failure {
  return new Failure('logger', undefined, { cause });
}

/** `what` finishes the sentence, for whoever has to find the fault. */
export function unreadableAnswer(what: string): Failure {
  return new Failure(
    'logger',
    `The logger’s answer can’t be read: ${what}. Check its address and kind, then try again.`,
  );
}

export function fileGone(): Failure {
  return new Failure('logger', 'This recording is no longer on the logger.');
}

export function fileChanged(): Failure {
  return new Failure(
    'logger',
    'This recording has changed on the logger. Stop the logger recording, then pick it again.',
  );
}
