import { randomUUID } from 'node:crypto';
import { SIMULATED_CIRCUIT_ID } from '../../../../dev/simulator/track';
import { aCustomCircuit, aKart, anEngine, aSetup } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { correctSession } from '../correctSession';
import { HEAT, importer, NEXT_HEAT } from './importing';

let paddock, owner, queue, wrongCircuit, sessionId;
beforeEach(async () => {
  paddock = await openPaddock();
  owner = paddock.owner;
  queue = importer(paddock);
  wrongCircuit = await owner.save('circuit', aCustomCircuit({ centre: { lat: 50, lon: 0 } }));
  await queue.pick(HEAT, { circuitId: wrongCircuit.id }).then(queue.sync);
  sessionId = queue.session.id;
});

async function correct(fields, member = owner) {
  const context = { ...member.data, user: member.workspace.user, services: member.phone.services };
  const { circuitId, setupId } = member.records.get('session', sessionId);
  await correctSession(context, sessionId, queue.assignment({ circuitId, setupId, ...fields }));
  return member.records.get('session', sessionId);
}

it('gives a session on another kart one of that kart’s setups', async () => {
  const kart = await owner.save('vehicle', aKart());
  const setup = await owner.save('setup', aSetup({ vehicleId: kart.id }));

  expect(await correct({ vehicleId: kart.id })).toMatchObject({ setupId: setup.id });
});

it('moves the running time to another engine', async () => {
  const engine = await owner.save('engine', anEngine());

  await correct({ engineId: engine.id });

  expect(owner.records.get('run', sessionId).engineId).toBe(engine.id);
});

it('puts a session at another circuit on the layout that matches there', async () => {
  await queue.pick(NEXT_HEAT);

  const corrected = await correct({ circuitId: SIMULATED_CIRCUIT_ID });

  expect(corrected.layoutId).toBe(queue.session.layoutId);
});

it('teaches the layout to the right circuit, and takes it from the wrong one', async () => {
  const { layoutId } = await correct({ circuitId: SIMULATED_CIRCUIT_ID });
  await owner.sync();

  expect(owner.records.list('layout')).toMatchObject([
    { id: layoutId, circuitId: SIMULATED_CIRCUIT_ID },
  ]);
});

it('changes the circuit on an offline phone that doesn’t have the laps', async () => {
  const mechanic = await paddock.join('mechanic');
  mechanic.phone.setOnline(false);

  const { layoutId } = await correct({ circuitId: SIMULATED_CIRCUIT_ID }, mechanic);

  expect(mechanic.records.get('layout', layoutId).circuitId).toBe(SIMULATED_CIRCUIT_ID);
});

it('refuses a circuit that was never saved', async () => {
  await expect(correct({ circuitId: randomUUID() })).rejects.toMatchObject({ field: 'circuitId' });
});
