import { MAX_FILE_BYTES } from '../../../../domain/files';
import { aDriver, aFileAsset, anEngine, aServiceRecord } from '../../../../test/builders';
import { refusal, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, remove } from '../../../../test/server/edits';
import { fillTeam } from '../../../../test/server/fullTeam';
import { createTeam } from '../../../../test/server/team';

describeContract((api) => {
  let owner;

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
  });

  it.each([
    ['cut-off JSON', 'application/json', '{"name":', 400],
    ['no JSON at all', 'application/json', '', 400],
    ['a list', 'application/json', '[]', 400],
    ['null', 'application/json', 'null', 400],
    ['a prototype', 'application/json', '{"__proto__":{"name":"Blue Kart"}}', 400],
    ['plain text', 'text/plain', 'Blue Kart', 400],
    ['an unknown type', 'application/xml', '<team/>', 415],
    ['too much', 'application/json', JSON.stringify({ name: 'x'.repeat(20_000) }), 413],
  ])('refuses a body that holds %s', async (_what, type, body, status) => {
    const request = { method: 'POST', headers: { 'content-type': type }, body };

    expect(await owner.request('/teams', request)).toEqual(refusal(status, 'body'));
  });

  it.each([
    ['/teams/blue/changes', 400, 'teamId'],
    ['/teams/%00/changes', 400, 'teamId'],
    ['/files/..%2Fsecret', 400, 'id'],
    ['/files/%E0%A4%A', 400, undefined],
    ['/nothing', 404, undefined],
  ])('refuses the address %s', async (path, status, field) => {
    expect(await owner.get(path)).toEqual(refusal(status, field));
  });

  it.each(['-1', '1.5', 'abc', '1e30', '1&after=2'])('refuses the cursor %s', async (after) => {
    expect(await owner.get(`${owner.teamPath}/changes?after=${after}`)).toEqual(
      refusal(400, 'after'),
    );
  });

  it.each([
    ['id', 'not-a-uuid'],
    ['senderId', 'my phone'],
    ['ageMs', -1],
    ['ageMs', '0'],
    ['writes', []],
    ['writes', [null]],
  ])('refuses an edit whose %s is %j', async (field, value) => {
    const answer = await owner.edit([create('driver', aDriver())], { [field]: value });

    expect(answer).toEqual(refusal(400, field));
  });

  it.each([
    ['action', { ...create('driver', aDriver()), action: 'merge' }],
    ['kind', create('constructor', aDriver())],
    ['record', create('driver', 'Junior driver')],
    ['id', remove('driver', { id: '1 or 1=1' })],
    ['name', create('driver', { ...aDriver(), name: 'Junior\0driver' })],
    ['number', create('driver', { ...aDriver(), number: 2 ** 31 })],
    ['hoursReadAt', create('engine', { ...anEngine(), hoursReadAt: '2026-02-30T00:00:00Z' })],
    [
      'vehicleId',
      create('serviceRecord', { ...aServiceRecord({ engineId: anEngine().id }), engineId: null }),
    ],
    ['size', create('fileAsset', { ...aFileAsset(), size: MAX_FILE_BYTES + 1 })],
  ])('names %s when a write has it wrong', async (field, write) => {
    expect(await owner.edit([write])).toEqual(refusal(400, field));
  });

  it('refuses an edit of more than 5,000 writes', async () => {
    const writes = Array(5001).fill(remove('driver', aDriver()));

    expect(await owner.edit(writes)).toEqual(refusal(400, 'writes'));
  });

  it('never fails on an awkward value in any field of any record', async () => {
    const failures = [];

    for (const [kind, record] of Object.entries(await fillTeam(owner))) {
      for (const field of Object.keys(record)) {
        for (const value of [null, '\0', '\ud83d', 2 ** 53, 5e-324]) {
          const { status } = await owner.edit([create(kind, { ...record, [field]: value })]);
          if (status >= 500) failures.push({ kind, field, value });
        }
      }
    }

    expect(failures).toEqual([]);
  });
});
