import { importFile } from '../../dev/demo/importFile';
import { writePlainCsv } from '../../dev/formatWriters/writePlainCsv';
import { simulateRun } from '../../dev/simulator/simulateRun';
import { SIMULATED_CIRCUIT_ID } from '../../dev/simulator/track';

function aRecording(hour, lapTimesMs) {
  const startedAt = new Date(Date.UTC(2026, 5, 14, hour));
  return { name: `heat-${hour}.csv`, bytes: writePlainCsv(simulateRun({ lapTimesMs, startedAt })) };
}

export const FAST_HEAT = aRecording(13, [52_900, 52_310]);
export const SLOW_HEAT = aRecording(15, [53_400, 53_100]);

/** Imports without syncing, and gives the session. */
export async function importRun(paddock, member, file, assignment = {}) {
  const { driver, kart, team } = paddock;
  const usual = { driverId: driver.id, vehicleId: kart.id, circuitId: SIMULATED_CIRCUIT_ID };
  const id = await importFile(member.workspace, team.id, file, { ...usual, ...assignment });
  return member.records.get('session', id);
}
