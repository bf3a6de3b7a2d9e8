import { loggerIdOf } from '../../domain/ids';
import { aDriver, aKart, aLogger } from '../../test/builders';
import { startLogger, startTeamWithKart } from '../../test/startTeam';

/** A team with two drivers and two karts, and a phone within reach of its saved logger. */
export async function teamWithLogger({ role = 'mechanic', wasUsed = false } = {}) {
  const team = await startTeamWithKart();
  const { driver, kart } = team;
  await team.add('driver', aDriver({ name: 'Senior driver' }));
  await team.add('vehicle', aKart({ name: 'Kart 2' }));

  const withinReach = {};
  const standIn = await startLogger(withinReach);
  const { address, serial } = standIn;
  const lastUse = wasUsed ? { lastDriverId: driver.id, lastVehicleId: kart.id } : {};
  const id = loggerIdOf(team.id, serial);
  const logger = await team.add('logger', aLogger({ id, address, serial, ...lastUse }));

  const phone = Object.assign(await team.phoneOf(role), withinReach);
  return { team, driver, kart, logger, standIn, phone };
}
