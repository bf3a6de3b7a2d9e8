import { runOf } from '../../domain/records/session';
import * as build from '../builders';
import { create } from './edits';

/** Saves one record of each team kind, all linked up, and returns them by kind. */
export async function fillTeam(owner) {
  const driver = build.aDriver();
  const vehicle = build.aKart();
  const engine = build.anEngine();
  const equipment = build.someEquipment();
  const setup = build.aSetup({ vehicleId: vehicle.id, tyreSetId: equipment.id, gearing: '11/82' });
  const logger = build.aLogger({ lastDriverId: driver.id, lastVehicleId: vehicle.id });
  const circuit = build.aCustomCircuit();
  const layout = build.aLayout({ circuitId: circuit.id });
  const session = build.aSession({
    driverId: driver.id,
    vehicleId: vehicle.id,
    engineId: engine.id,
    circuitId: circuit.id,
    layoutId: layout.id,
    setupId: setup.id,
    loggerId: logger.id,
    rawKey: await owner.store('raw'),
  });
  const lap = build.aLap({ sessionId: session.id, sampleKey: await owner.store('samples') });

  const records = {
    driver,
    vehicle,
    engine,
    equipment,
    setup,
    serviceRecord: build.aServiceRecord({ vehicleId: vehicle.id, dueEveryHours: 7.5 }),
    logger,
    circuit,
    layout,
    session,
    lap,
    lapValidity: { id: lap.id, valid: false },
    run: runOf(session),
    conditions: {
      id: session.id,
      purpose: 'heat',
      surface: 'damp',
      airTemperatureC: 14.5,
      hotPressureFrontBar: 0.85,
      hotPressureRearBar: null,
    },
    note: build.aNote({ sessionId: session.id, lapId: lap.id }),
    fileAsset: build.aFileAsset({ ownerId: vehicle.id, storageKey: await owner.store('pdf') }),
  };
  await owner.save(Object.entries(records).map(([kind, record]) => create(kind, record)));
  return records;
}
