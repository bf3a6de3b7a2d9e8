import { importFile } from '../../../../dev/demo/importFile';
import { writePlainCsv } from '../../../../dev/formatWriters/writePlainCsv';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { SIMULATED_CIRCUIT_ID } from '../../../../dev/simulator/track';
import { neverPause } from '../../../telemetry/pause';
import { decodeHandover, encodeHandover } from '../handoverFile';
import { openHandover } from '../openHandover';
import { packHandover } from '../packHandover';

function aRecording(hour, lapTimesMs) {
  const startedAt = new Date(Date.UTC(2026, 5, 14, hour));
  return { name: `heat-${hour}.csv`, bytes: writePlainCsv(simulateRun({ lapTimesMs, startedAt })) };
}

export const FAST_HEAT = aRecording(13, [52_900, 52_310]);
export const SLOW_HEAT = aRecording(15, [53_400, 53_100]);

const contextOf = ({ data, phone }) => ({ ...data, services: phone.services });

/** Imports without syncing, and gives the session. */
export async function importRun(paddock, member, file, assignment = {}) {
  const { driver, kart, team } = paddock;
  const usual = { driverId: driver.id, vehicleId: kart.id, circuitId: SIMULATED_CIRCUIT_ID };
  const id = await importFile(member.workspace, team.id, file, { ...usual, ...assignment });
  return member.records.get('session', id);
}

export async function pack(member, session) {
  return (await packHandover(contextOf(member), session.id, neverPause)).bytes;
}

export function open(member, bytes, teamId = member.data.teamId) {
  const { list } = member.workspace.teams.state.getState();
  return openHandover({ ...contextOf(member), teamId }, list, bytes, neverPause);
}

/** The file after `change` has had its content, with a seal that is right again. */
export async function altered({ phone }, bytes, change) {
  const handover = await decodeHandover(bytes, phone.services.crypto, neverPause);
  change(handover);
  return encodeHandover(handover, phone.services.crypto, neverPause);
}

export const recordIn = ({ main }, kind) => main.records.find((one) => one.kind === kind).record;

export const allStoredOn = ({ phone }) => [
  [...phone.stored.values],
  [...phone.stored.files.keys()],
];
