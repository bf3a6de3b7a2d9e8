import { addMinutes } from 'date-fns/addMinutes';
import { derivedId, favoriteIdOf } from '../../domain/ids';
import type { JoinableRole } from '../../domain/roles';
import type { Team } from '../../domain/teams';
import { Failure } from '../../src/lib/errors';
import { createAccount } from '../../src/services/account/account';
import type { Workspace } from '../../src/services/account/workspace';
import { changeMember, createTeam, joinTeam } from '../../src/services/api/teamCalls';
import type { Draft } from '../../src/services/records/drafts';
import { SIMULATED_CIRCUIT_ID as circuitId } from '../simulator/track';
import { memoryServices } from '../standIns/memory/memoryServices';
import { DEMO_DRIVERS, demoGarage, JUNIOR } from './demoGarage';
import { demoRuns } from './demoRuns';
import { importFile } from './importFile';
import { DEMO_TEAM_NAME, demoLogin } from './logins';

const MINUTES_FROM_RUN_TO_NOTE = 25;

async function join(apiUrl: string, team: Team, role: JoinableRole): Promise<Workspace> {
  const member = await createAccount(memoryServices(apiUrl)).signUp(demoLogin(role));
  await joinTeam(member.api, { inviteCode: team.inviteCode ?? '', role }).then(member.teams.enter);
  await member.sync.refresh();
  return member;
}

async function send(member: Workspace, team: Team, drafts: Draft[]): Promise<void> {
  await member.teams.dataOf(team.id).book.save(drafts);
  await member.sync.flush();
}

async function addRuns(team: Team, mechanic: Workspace, coach: Workspace): Promise<void> {
  const author = { authorId: coach.user.id, authorName: coach.user.displayName };

  for (const { entry, file, startedAt, conditions, note } of demoRuns()) {
    const id = await importFile(mechanic, team.id, file, { ...entry, circuitId });
    if (conditions)
      await send(mechanic, team, [{ kind: 'conditions', record: { ...conditions, id } }]);
    if (!note) continue;

    const createdAt = addMinutes(startedAt, MINUTES_FROM_RUN_TO_NOTE).toISOString();
    const record = { ...author, id: derivedId('note', id), sessionId: id, createdAt, text: note };
    await coach.sync.refresh();
    await send(coach, team, [{ kind: 'note', record }]);
  }
}

async function starCircuit({ personal, sync, user }: Workspace): Promise<void> {
  const record = { id: favoriteIdOf(user.id, circuitId), circuitId };
  await personal.save([{ kind: 'favorite', record }]);
  await sync.flush();
}

/** Makes the demo team as its members would, through the API. Does nothing if its owner exists. */
export async function seedDemoTeam(apiUrl: string): Promise<void> {
  const owner = await createAccount(memoryServices(apiUrl))
    .signUp(demoLogin('owner'))
    .catch((error: unknown) => {
      if (error instanceof Failure && error.status === 409) return null;
      throw error;
    });
  if (!owner) return;

  const team = await createTeam(owner.api, { name: DEMO_TEAM_NAME }).then(owner.teams.enter);
  await send(owner, team, DEMO_DRIVERS);

  const mechanic = await join(apiUrl, team, 'mechanic');
  const coach = await join(apiUrl, team, 'coach');
  const family = [await join(apiUrl, team, 'driver'), await join(apiUrl, team, 'parent')];
  for (const { user } of family) {
    await changeMember(owner.api, team.id, { userId: user.id, driverId: JUNIOR.driverId });
  }
  for (const member of [owner, mechanic, coach, ...family]) await starCircuit(member);

  await send(mechanic, team, demoGarage(mechanic.user));
  await addRuns(team, mechanic, coach);
  await mechanic.sync.flush();
}
