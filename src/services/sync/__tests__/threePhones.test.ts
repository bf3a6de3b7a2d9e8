import fc from 'fast-check';
import { TEAM_KINDS } from '../../../../domain/records/kinds';
import { someEquipment } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { playRaceDay, raceDays } from './raceDay';

const SEED_COUNT = Number(process.env.SYNC_SEEDS ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
// Shrinking a failed day replays it hundreds of times, which outlasts the test's time limit.
const ONE_FULL_DAY = { numRuns: 1, unbiased: true, endOnFailure: true };

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Every edit that the server answers, as seen on the wire. */
function recordEdits(paddock, members) {
  const arrivals = [];
  const { fetch } = paddock.api;
  paddock.api.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith('/edits') && response.status !== 401) {
      const { outcome = 'refused' } = await response.clone().json();
      const clockErrorsMs = members.map((member) => member.clockErrorMs);
      arrivals.push({ ...JSON.parse(init.body), outcome, atMs: paddock.nowMs, clockErrorsMs });
    }
    return response;
  };
  for (const member of members) member.stopIntercepting();
  return arrivals;
}

/** The equipment that the rules call for, worked out from each accepted edit's first arrival. */
function expectedEquipment(arrivals) {
  const accepted = arrivals.filter(({ outcome }) => outcome !== 'refused');
  const firsts = accepted.filter((edit) => accepted.find(({ id }) => id === edit.id) === edit);
  const latest = new Map();
  const removedIds = new Set();

  for (const { writes, senderId, atMs, ageMs } of firsts) {
    const [{ kind, action, id, record }] = writes;
    if (action === 'remove') removedIds.add(id);
    if (action === 'remove' || kind !== 'equipment') continue;

    const last = latest.get(record.id) ?? { datedMs: 0 };
    const datedMs = Math.max(atMs - ageMs, last.senderId === senderId ? last.datedMs : 0);
    if (datedMs >= last.datedMs) latest.set(record.id, { record, senderId, datedMs });
  }
  return [...latest.values()].map(({ record }) => record).filter(({ id }) => !removedIds.has(id));
}

/** A save is dated when it was made, off only by how far its phone's clock was changed since. */
function expectArrivalOnTime({ name, madeAtMs, clockErrorMs, phone }, arrivals) {
  const { atMs, ageMs, clockErrorsMs } = arrivals.find((a) => a.writes[0].record?.name === name);
  expect(ageMs).toBe(Math.max(0, atMs - madeAtMs + clockErrorsMs[phone] - clockErrorMs));
}

async function endTheDay(members) {
  for (const member of [...members, ...members, ...members]) {
    await member.sync();
    for (const { id } of member.receipts) await member.data.book.dismissReceipt(id);
  }
}

function expectEqualToServer(member, onServer) {
  expect(member.status.waitingCount).toBe(0);
  for (const kind of TEAM_KINDS)
    expect(byId(member.records.list(kind))).toEqual(byId(onServer(kind)));

  const keysInUse = [...onServer('session'), ...onServer('lap')].map(
    (r) => r.rawKey ?? r.sampleKey,
  );
  for (const path of member.phone.stored.files.keys())
    expect(keysInUse).toContain(path.split('/').at(-1));
}

function expectEachSetupNumberedOnce(onServer) {
  for (const kart of onServer('vehicle')) {
    const setups = onServer('setup').filter(({ vehicleId }) => vehicleId === kart.id);
    expect(new Set(setups.map(({ version }) => version))).toEqual(
      new Set(setups.map((_, index) => index + 1)),
    );
  }
}

async function checkRaceDay(turns) {
  const paddock = await openPaddock();
  const members = [paddock.owner, await paddock.join('mechanic'), await paddock.join('mechanic')];
  const arrivals = recordEdits(paddock, members);
  await paddock.owner.save('equipment', someEquipment());
  for (const member of members) await member.sync();

  const equipmentSaves = await playRaceDay(paddock, members, turns);
  await endTheDay(members);

  const { changes } = await paddock.owner.data.calls.changesAfter(0);
  const onServer = (kind) => changes.flatMap((c) => (c.kind === kind && c.record) || []);
  for (const member of members) expectEqualToServer(member, onServer);
  for (const save of equipmentSaves) expectArrivalOnTime(save, arrivals);
  expect(byId(onServer('equipment'))).toEqual(byId(expectedEquipment(arrivals)));
  expectEachSetupNumberedOnce(onServer);
  await paddock.api.close();
}

it.each(SEEDS)('ends a bad day with three phones equal to the server (seed %i)', (seed) =>
  fc.assert(fc.asyncProperty(raceDays, checkRaceDay), { seed, ...ONE_FULL_DAY }),
);
