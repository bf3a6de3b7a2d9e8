import { randomUUID } from 'node:crypto';
import { TEAM_KINDS } from '../../../domain/records/kinds';
import { refusal, signUp } from '../../../test/server/client';
import { describeContract } from '../../../test/server/contract';
import { create, remove, update } from '../../../test/server/edits';
import { fillTeam } from '../../../test/server/fullTeam';
import { addMember, createTeam } from '../../../test/server/team';

// The statuses of a create, an update and a remove.
const YES = [200, 200, 200];
const NO = [403, 403, 403];
const ADDS = [200, 409, 409];

const ANSWERS = {
  driver: { owner: YES, mechanic: NO, coach: NO, driver: NO, parent: NO },
  vehicle: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  engine: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  equipment: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  setup: { owner: ADDS, mechanic: ADDS, coach: NO, driver: NO, parent: NO },
  serviceRecord: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  logger: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  circuit: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  layout: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  session: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  lap: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  lapValidity: { owner: YES, mechanic: YES, coach: YES, driver: NO, parent: NO },
  run: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  conditions: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
  note: { owner: YES, mechanic: NO, coach: YES, driver: NO, parent: NO },
  fileAsset: { owner: YES, mechanic: YES, coach: NO, driver: NO, parent: NO },
};

const KINDS_WITH_THEIR_PARENTS_ID = ['lapValidity', 'conditions'];

describeContract((api) => {
  describe.each([
    ['owner', 200],
    ['mechanic', 200],
    ['coach', 403],
    ['driver', 403],
    ['parent', 403],
  ])('the %s', (role, uploadStatus) => {
    let owner;
    let member;

    beforeEach(async () => {
      owner = await createTeam(await signUp(api));
      member = role === 'owner' ? owner : await addMember(owner, role);
    });

    it('gets the expected answer to every kind of write', async () => {
      const records = await fillTeam(owner);

      for (const kind of TEAM_KINDS) {
        const id = KINDS_WITH_THEIR_PARENTS_ID.includes(kind) ? records[kind].id : randomUUID();
        const statuses = [];
        for (const write of [create, update, remove]) {
          statuses.push((await member.edit([write(kind, { ...records[kind], id })])).status);
        }
        expect({ kind, statuses }).toEqual({ kind, statuses: ANSWERS[kind][role] });
      }
    });

    it(`gets ${uploadStatus} for an upload`, async () => {
      expect((await member.upload('abc')).status).toBe(uploadStatus);
    });

    it('reads every record and file', async () => {
      const { session } = await fillTeam(owner);

      expect(await member.changes()).toHaveLength(TEAM_KINDS.length);
      expect(await (await member.download(session.rawKey)).text()).toBe('raw');
    });
  });

  it.each(['mechanic', 'coach', 'driver', 'parent'])(
    'keeps a %s from the owner’s controls',
    async (role) => {
      const owner = await createTeam(await signUp(api));
      const member = await addMember(owner, role);
      const { teamPath } = owner;

      const answers = [
        await member.patch(teamPath, { name: 'Taken over' }),
        await member.post(`${teamPath}/invite`),
        await member.put(`${teamPath}/invite/roles`, { roles: ['mechanic'] }),
        await member.patch(`${teamPath}/members/${member.id}`, { role: 'mechanic' }),
        await member.post(`${teamPath}/owner`, { userId: member.id }),
        await member.delete(`${teamPath}/members/${owner.id}`),
        await member.delete(teamPath),
      ];

      expect(answers).toEqual(Array(7).fill(refusal(403)));
    },
  );
});
