import { randomUUID } from 'node:crypto';
import { aDriver, aNote } from '../../../test/builders';
import { client, refusal, signUp } from '../../../test/server/client';
import { describeContract } from '../../../test/server/contract';
import { anEdit, create, remove, update } from '../../../test/server/edits';
import { fillTeam } from '../../../test/server/fullTeam';
import { createTeam } from '../../../test/server/team';
import { api as routes } from '../api';
import { createApp } from '../http/createApp';

const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
];

const USER_ROUTES = [
  'POST /auth/password',
  'DELETE /account',
  'POST /account/edits',
  'GET /account/changes',
  'GET /teams',
  'POST /teams',
  'POST /teams/invitation',
  'POST /teams/join',
];

const TEAM_ROUTES = [
  'PATCH /teams/:teamId',
  'DELETE /teams/:teamId',
  'POST /teams/:teamId/invite',
  'PUT /teams/:teamId/invite/roles',
  'PATCH /teams/:teamId/members/:userId',
  'DELETE /teams/:teamId/members/:userId',
  'POST /teams/:teamId/owner',
  'POST /teams/:teamId/edits',
  'GET /teams/:teamId/changes',
  'POST /files',
  'GET /files/:id',
];

it('has no route that the lists above leave out', async () => {
  const found = [];
  const app = createApp();
  app.addHook('onRoute', ({ method, url }) => method !== 'HEAD' && found.push(`${method} ${url}`));

  await app.register(routes, { tokenSecret: 'any secret' });

  expect(found.sort()).toEqual([...OPEN_ROUTES, ...USER_ROUTES, ...TEAM_ROUTES].sort());
});

describeContract((api) => {
  let owner;
  let theirs;
  let stranger;

  /** Calls a route of the owner's team with a body that any of them would take. */
  function call(caller, route) {
    const [method, pattern] = route.split(' ');
    const path = pattern
      .replace(':teamId', owner.team.id)
      .replace(':userId', owner.id)
      .replace(':id', theirs.session.rawKey);
    const edit = anEdit([create('driver', aDriver())]);
    const body = { ...edit, name: 'Taken over', roles: ['coach'], userId: stranger.id };
    return caller.call(
      method,
      `${path}?teamId=${owner.team.id}`,
      method === 'GET' ? undefined : body,
    );
  }

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
    theirs = await fillTeam(owner);
    stranger = await createTeam(await signUp(api), 'Rival team');
  });

  it('answers 401 to a caller with no token on every route that isn’t open', async () => {
    for (const route of [...USER_ROUTES, ...TEAM_ROUTES]) {
      expect([route, await call(client(api), route)]).toEqual([route, refusal(401)]);
    }
  });

  it('answers 404 to another team’s owner on every route of a team', async () => {
    for (const route of TEAM_ROUTES) {
      expect([route, await call(stranger, route)]).toEqual([route, refusal(404)]);
    }
  });

  it.each([
    ['session', 'driverId', 400],
    ['session', 'vehicleId', 400],
    ['session', 'engineId', 400],
    ['session', 'circuitId', 400],
    ['session', 'layoutId', 400],
    ['session', 'setupId', 400],
    ['session', 'loggerId', 400],
    ['setup', 'tyreSetId', 400],
    ['fileAsset', 'ownerId', 400],
    ['session', 'rawKey', 409],
    ['lap', 'sampleKey', 409],
    ['fileAsset', 'storageKey', 409],
  ])('refuses a %s whose %s is another team’s', async (kind, field, status) => {
    const own = await fillTeam(stranger);
    const record = { ...own[kind], id: randomUUID(), [field]: theirs[kind][field] };

    expect(await stranger.edit([create(kind, record)])).toEqual(refusal(status, field));
  });

  it('treats another team’s session as one that it has never seen', async () => {
    const note = aNote({ sessionId: theirs.session.id });

    expect(await stranger.outcomeOf([create('note', note)])).toBe('waiting');
  });

  it('refuses to link a member to another team’s driver', async () => {
    const path = `${stranger.teamPath}/members/${stranger.id}`;

    expect(await stranger.patch(path, { driverId: theirs.driver.id })).toEqual(
      refusal(400, 'driverId'),
    );
  });

  it('leaves a record alone when another team writes under its id', async () => {
    const lookalike = { ...theirs.driver, name: 'Rival driver' };

    for (const write of [create, update, remove]) await stranger.save([write('driver', lookalike)]);

    expect(await owner.list('driver')).toEqual([theirs.driver]);
  });

  it('leaves a file alone when another team uploads under its id, even for a member of both', async () => {
    await owner.post('/teams/join', { inviteCode: stranger.team.inviteCode, role: 'parent' });
    api.passMinutes(1);

    await stranger.store('forged', theirs.session.rawKey);

    expect(await (await owner.download(theirs.session.rawKey)).text()).toBe('raw');
  });
});
