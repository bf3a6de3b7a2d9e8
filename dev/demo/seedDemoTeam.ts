import { favoriteIdOf } from '../../domain/ids';
import { JOINABLE_ROLES } from '../../domain/roles';
import type { Team } from '../../domain/teams';
import { Failure } from '../../src/lib/errors';
import { createAccount } from '../../src/services/account/account';
import { changeMember, createTeam, joinTeam } from '../../src/services/api/teamCalls';
import type { Workspace } from '../../src/services/workspace';
import { SIMULATED_CIRCUIT_ID as circuitId } from '../simulator/track';
import { memoryServices } from '../standIns/memory/memoryServices';
import { demoGarage, JUNIOR } from './demoGarage';
import { demoRuns } from './demoRuns';
import { importFile } from './importFile';
import { DEMO_TEAM_NAME, demoLogin } from './logins';

async function addMembers(apiUrl: string, owner: Workspace, team: Team): Promise<void> {
  for (const role of JOINABLE_ROLES) {
    const { api, user } = await createAccount(memoryServices(apiUrl)).signUp(demoLogin(role));
    await joinTeam(api, { inviteCode: team.inviteCode ?? '', role });
    if (role === 'driver' || role === 'parent') {
      await changeMember(owner.api, team.id, { userId: user.id, driverId: JUNIOR.driverId });
    }
  }
}

async function addRecords(owner: Workspace, team: Team): Promise<void> {
  await owner.teams.dataOf(team.id).book.save(demoGarage(owner.user));
  for (const { entry, file } of demoRuns()) {
    await importFile(owner, team.id, file, { ...entry, circuitId });
  }
  const favorite = { id: favoriteIdOf(owner.user.id, circuitId), circuitId };
  await owner.personal.save([{ kind: 'favorite', record: favorite }]);
  await owner.sync.flush();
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
  await addRecords(owner, team);
  await addMembers(apiUrl, owner, team);
}
