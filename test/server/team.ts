import { randomUUID } from 'node:crypto';
import { accepted, signUp } from './client';
import { feedAt } from './edits';

export function formWith(content, { field = 'file', name = 'run.bin', type = '' } = {}) {
  const form = new FormData();
  form.append(field, new Blob([content], { type }), name);
  return form;
}

/** A user together with their calls to one team. */
export function inTeam(user, team) {
  const teamPath = `/teams/${team.id}`;
  const upload = (content, id = randomUUID()) =>
    user.request(`/files?teamId=${team.id}&id=${id}`, { method: 'POST', body: formWith(content) });

  return {
    ...user,
    ...feedAt(user, teamPath),
    team,
    teamPath,
    upload,
    store: async (content = 'abc', id) => accepted(await upload(content, id)).storageKey,
    download: (storageKey) => user.send(`/files/${storageKey}`),
    readTeam: async () => accepted(await user.get('/teams')).find(({ id }) => id === team.id),
  };
}

/** Returns the user as the owner of a new team. */
export async function createTeam(user, name = 'Blue Kart') {
  return inTeam(user, accepted(await user.post('/teams', { name })));
}

export async function addMember(owner, role) {
  const user = await signUp(owner.api, `Team ${role}`);
  const { inviteCode } = await owner.readTeam();
  return inTeam(user, accepted(await user.post('/teams/join', { inviteCode, role })));
}
