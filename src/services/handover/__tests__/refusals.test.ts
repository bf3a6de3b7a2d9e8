import { randomUUID } from 'node:crypto';
import { range } from 'd3-array';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { aDriver, aNote, aSession } from '../../../../test/builders';
import { allStoredOn, altered, open, pack, recordIn } from '../../../../test/paddock/handovers';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { FAST_HEAT, importRun } from '../../../../test/paddock/recordings';
import { neverPause } from '../../../telemetry/pause';
import { createTeam } from '../../api/teamCalls';
import { isHandover } from '../handoverFile';
import { zipAndSeal } from '../sealedZip';

const DAMAGED = /^This hand-over is damaged/;

let paddock, coach, file;
beforeAll(async () => {
  paddock = await openPaddock();
  const mechanic = await paddock.join('mechanic');
  coach = await paddock.join('coach');
  file = await pack(mechanic, await importRun(paddock, mechanic, FAST_HEAT));
});

async function expectRefusal(member, bytes, reason, teamId) {
  const before = allStoredOn(member);
  expect(isHandover({ name: 'Shared file', bytes })).toBe(true);
  await expect(open(member, bytes, teamId)).rejects.toThrow(reason);
  expect(allStoredOn(member)).toEqual(before);
}

function withManifest(text) {
  const members = new Map([['kerbline.json', strToU8(text)]]);
  return zipAndSeal(members, coach.phone.services.crypto, neverPause);
}

it('refuses a file with a flipped byte, wherever it is', async () => {
  const end = file.length;
  for (const at of [...range(60), ...range(60, end, 9973), ...range(end - 120, end)]) {
    const flipped = file.slice();
    flipped[at] ^= 1;

    await expectRefusal(coach, flipped, DAMAGED);
  }
});

it('refuses a file that is cut off', async () => {
  await expectRefusal(coach, file.subarray(0, file.length / 2), DAMAGED);
});

it('refuses a manifest that isn’t JSON', async () => {
  await expectRefusal(coach, await withManifest('{ "version'), DAMAGED);
});

it('unpacks nothing that is compressed, since it could be of any size', async () => {
  const zip = zipSync(unzipSync(file));
  const seal = `kerbline-sha256:${await coach.phone.services.crypto.sha256(zip)}`;

  await expectRefusal(coach, Buffer.concat([zip, strToU8(seal)]), DAMAGED);
});

const adding = (kind, recordFor) => (handover) =>
  handover.main.records.push({ kind, record: recordFor(handover.main.session) });
const setting = (kind, fields) => (handover) => Object.assign(recordIn(handover, kind), fields);
const replacingFile = (kind, field) => (handover) =>
  handover.files.set(recordIn(handover, kind)[field], strToU8('Something else'));

it.each([
  ['a note in another’s name', adding('note', ({ id }) => aNote({ sessionId: id }))],
  ['a driver that the session doesn’t have', adding('driver', () => aDriver())],
  ['a second session', adding('session', () => aSession())],
  ['a record twice', adding('driver', ({ driverId }) => aDriver({ id: driverId }))],
  ['a verdict on another lap', adding('lapValidity', () => ({ id: randomUUID(), valid: false }))],
  ['the reader’s settings', adding('preferences', () => ({ id: coach.workspace.user.id }))],
  ['a value out of range', setting('lap', { timeMs: -1 })],
  ['a path for a storage key', setting('lap', { sampleKey: '../other' })],
  ['a lap with another’s id', setting('lap', { id: randomUUID() })],
  ['a link to a missing record', setting('session', { engineId: randomUUID() })],
  ['a layout of another circuit', setting('layout', { circuitId: 'osm-way-1' })],
  ['another recording than the session’s', replacingFile('session', 'rawKey')],
  ['samples that can’t be read', replacingFile('lap', 'sampleKey')],
])('refuses a well-sealed file with %s', async (_, change) => {
  await expectRefusal(coach, await altered(coach, file, change), DAMAGED);
});

it('refuses a file from a newer version, whatever else is in it', async () => {
  await expectRefusal(coach, await withManifest('{ "version": 2 }'), /newer version of Kerbline/);
});

it('refuses another team’s file', async () => {
  const { owner: rival } = await openPaddock();

  await expectRefusal(rival, file, /from another team\. Only that team’s members/);
});

it('tells a member of both teams which one to switch to', async () => {
  const parent = await paddock.join('parent');
  const { api, teams } = parent.workspace;
  const current = await createTeam(api, { name: 'Red Kart' }).then(teams.enter);

  await expectRefusal(parent, file, /Switch to Blue Kart/, current.id);
});

it('refuses a session whose driver this phone has deleted', async () => {
  await paddock.owner.remove('driver', paddock.driver);

  await expectRefusal(paddock.owner, file, /You have deleted/);
});
