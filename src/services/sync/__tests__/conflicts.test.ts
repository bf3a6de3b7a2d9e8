import { anEngine, aSetup } from '../../../../test/builders';
import { importHeat } from '../../../../test/paddock/heats';
import { MINUTE_MS, openPaddock } from '../../../../test/paddock/openPaddock';
import { loseReply } from '../../../../test/paddock/requests';

let paddock, owner, mechanic, kart;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner, kart } = paddock);
  mechanic = await paddock.join('mechanic');
  paddock.nowMs += MINUTE_MS;
});

async function syncInTurn(...members) {
  for (const member of members) await member.sync();
}

it('lets the edit made last win, and tells the phone that comes back late', async () => {
  await mechanic.save('vehicle', { ...kart, chassis: 'Older' });
  paddock.nowMs += MINUTE_MS;
  await owner.save('vehicle', { ...kart, chassis: 'Newer' });

  await syncInTurn(owner, mechanic);

  expect(mechanic.records.get('vehicle', kart.id).chassis).toBe('Newer');
  expect(mechanic.notices).toEqual([
    'Couldn’t save the kart “Kart 1”. A newer change replaced yours.',
  ]);
});

it('lets a deletion beat a later edit, and says so', async () => {
  await owner.remove('vehicle', kart);
  paddock.nowMs += MINUTE_MS;
  await mechanic.save('vehicle', { ...kart, chassis: 'Later' });

  await syncInTurn(owner, mechanic);

  expect(mechanic.records.list('vehicle')).toEqual([]);
  expect(mechanic.notices).toEqual([expect.stringContaining('has been deleted')]);
});

it('lets a phone’s later edit beat its own earlier one after its clock has jumped', async () => {
  await mechanic.save('vehicle', { ...kart, chassis: 'First' });
  await mechanic.sync();
  await mechanic.save('vehicle', { ...kart, chassis: 'Second' });
  mechanic.clockErrorMs = 60 * MINUTE_MS;

  await mechanic.restart();
  await mechanic.sync();

  expect(mechanic.records.get('vehicle', kart.id).chassis).toBe('Second');
});

it('does not undo a team-mate’s work by resending an edit whose reply was lost', async () => {
  await mechanic.save('vehicle', { ...kart, chassis: 'Resent' });
  mechanic.intercept(/edits/, loseReply);
  await mechanic.sync().catch(mechanic.stopIntercepting);
  await owner.save('vehicle', { ...kart, chassis: 'Newer' });

  await syncInTurn(owner, mechanic);

  expect(mechanic.records.get('vehicle', kart.id).chassis).toBe('Newer');
});

it('keeps both setups that two phones saved offline, and each session the one it ran', async () => {
  async function runWithGearing(member, gearing) {
    const setup = await member.save('setup', aSetup({ vehicleId: kart.id, gearing }));
    return (await importHeat(member, paddock.aHeat({ setupId: setup.id }))).session;
  }
  const sessions = [await runWithGearing(owner, '11/80'), await runWithGearing(mechanic, '11/82')];

  await syncInTurn(owner, mechanic, owner);

  for (const { records } of [owner, mechanic]) {
    const setupOf = ({ id }) => records.get('setup', records.get('session', id).setupId);
    expect(sessions.map(setupOf)).toMatchObject([
      { version: 2, gearing: '11/80' },
      { version: 3, gearing: '11/82' },
    ]);
  }
});

it('counts both runs that two phones imported on one engine offline', async () => {
  const engine = await owner.save('engine', anEngine());
  await syncInTurn(owner, mechanic);
  await importHeat(owner, paddock.aHeat({ engineId: engine.id }));
  await importHeat(mechanic, paddock.aHeat({ engineId: engine.id }));

  await syncInTurn(owner, mechanic, owner);

  expect(owner.records.where('run', 'engineId', engine.id)).toHaveLength(2);
});
