import { aDriver, aKart, aLogger, anEngine } from '../../../../../test/builders';
import { usualAssignment, whatIsLeftOf } from '../assignmentForm';

const [driver, kart, engine] = [aDriver(), aKart(), anEngine()];
const ONE_OF_EACH = { drivers: [driver], karts: [kart], engines: [engine] };
const TWO_OF_EACH = {
  drivers: [aDriver(), driver],
  karts: [aKart(), kart],
  engines: [anEngine(), engine],
};
const IDS = { driverId: driver.id, vehicleId: kart.id, engineId: engine.id };
const logger = aLogger({
  lastDriverId: driver.id,
  lastVehicleId: kart.id,
  lastEngineId: engine.id,
});

it('starts from what the logger was last used with', () => {
  expect(usualAssignment(TWO_OF_EACH, logger)).toMatchObject(IDS);
});

it('starts from what the team has only one of', () => {
  expect(usualAssignment(ONE_OF_EACH)).toMatchObject(IDS);
});

it('guesses nothing where the team has several', () => {
  expect(usualAssignment(TWO_OF_EACH)).toMatchObject({
    driverId: '',
    vehicleId: '',
    engineId: null,
  });
});

it('leaves out a kart that has been retired since', () => {
  const karts = [{ ...kart, retired: true }];

  expect(usualAssignment({ ...ONE_OF_EACH, karts }, logger).vehicleId).toBe('');
});

it('keeps a logger without an engine if it was last used so', () => {
  expect(usualAssignment(ONE_OF_EACH, { ...logger, lastEngineId: null }).engineId).toBeNull();
});

it('clears a deleted driver from an earlier assignment', () => {
  expect(whatIsLeftOf(IDS, { ...ONE_OF_EACH, drivers: [] })).toEqual({ ...IDS, driverId: '' });
});
