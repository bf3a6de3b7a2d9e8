import { Failure } from '../../lib/errors';

export function damagedHandover(cause?: unknown): Failure {
  const message = 'This hand-over is damaged or incomplete. Ask your team-mate to send it again.';
  return new Failure('invalid', message, { cause });
}

export function newerHandover(): Failure {
  return new Failure(
    'invalid',
    'This hand-over is from a newer version of Kerbline. Update the app to open it.',
  );
}

export function notAHandover(): Failure {
  return new Failure(
    'invalid',
    'This isn’t a hand-over. Choose the file that your team-mate sent, ending in .kerbline.',
  );
}

/** The name is known only when the user is in that team too. */
export function otherTeamsHandover(teamName: string | undefined): Failure {
  return new Failure(
    'refused',
    teamName === undefined
      ? 'This hand-over is from another team. Only that team’s members can open it.'
      : `This hand-over is from another team. Switch to ${teamName} on Home, then open it again.`,
  );
}

export function deletedOnThisPhone(): Failure {
  return new Failure('refused', 'You have deleted this session, its driver or its kart.');
}
