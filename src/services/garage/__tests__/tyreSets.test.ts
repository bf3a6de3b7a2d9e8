import { aLap, aSession, aSetup, someEquipment } from '../../../../test/builders';
import { recordsWith } from '../../../../test/recordsWith';
import { tyreUse } from '../tyreSets';

it('counts the full laps of every session whose setup names the set', () => {
  const tyres = someEquipment();
  const setup = [aSetup({ tyreSetId: tyres.id }), aSetup({ tyreSetId: tyres.id }), aSetup()];
  const session = setup.map(({ id }) => aSession({ setupId: id }));
  const lap = session.flatMap(({ id: sessionId }) => [
    aLap({ sessionId, kind: 'out' }),
    aLap({ sessionId }),
    aLap({ sessionId, valid: false }),
  ]);

  expect(tyreUse(recordsWith({ setup, session, lap }), tyres).lapCount).toBe(4);
});

it.each(['Tyre set', 'wet tyres', 'TIRE SET'])('takes the kind "%s" as a tyre set', (kind) => {
  expect(tyreUse(recordsWith({}), someEquipment({ kind }))).toMatchObject({ lapCount: 0 });
});

it.each(['Tyre gauge', 'Attire'])('counts no laps for the kind "%s"', (kind) => {
  expect(tyreUse(recordsWith({}), someEquipment({ kind }))).toBeNull();
});
