import type { Team } from '../../../domain/teams';
import type { Pause } from '../../telemetry/pause';
import type { TeamContext } from '../teamContext';
import { decodeHandover } from './handoverFile';
import { receiveParcel } from './receiveParcel';
import { deletedOnThisPhone, otherTeamsHandover } from './refusals';

/** Checks the whole file before it stores any of it. Gives the session's id. */
export async function openHandover(
  context: TeamContext,
  usersTeams: readonly Pick<Team, 'id' | 'name'>[],
  bytes: Uint8Array,
  pause: Pause,
): Promise<string> {
  const { book, services } = context;
  const { teamId, main, reference, files } = await decodeHandover(bytes, services.crypto, pause);
  if (teamId !== context.teamId)
    throw otherTeamsHandover(usersTeams.find(({ id }) => id === teamId)?.name);

  await receiveParcel(context, main, files, pause);
  if (!book.records().get('session', main.session.id)) throw deletedOnThisPhone();
  if (reference) await receiveParcel(context, reference, files, pause);
  return main.session.id;
}
