import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SIMULATED_CIRCUIT_ID } from '../../dev/simulator/track';
import { bundledCircuit } from '../../src/circuits/bundledCircuits';
import { choose, launch, press, type } from '../../test/app';
import { aKart } from '../../test/builders';
import { teamWithLogger } from './importScene';

const UNREACHABLE = 'Logger not reachable, check you are on its Wi-Fi';

const mockScreen = { staysAwake: false };
jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    jest.requireActual('react').useEffect(() => {
      mockScreen.staysAwake = true;
      return () => void (mockScreen.staysAwake = false);
    }, []);
  },
}));

async function openImport(phone) {
  await launch(phone);
  await press('Import');
}

async function importFirstHeat(phone) {
  await openImport(phone);
  await press('a_0042.xrz', 'checkbox');
  await press('Import 1 run');
}

describe('the wizard, with the logger out of reach', () => {
  let phone, loggersInReach;
  beforeEach(async () => {
    const scene = await teamWithLogger();
    loggersInReach = scene.phone.loggers;
    phone = await scene.team.phoneOf('owner');
    phone.loggers.defaultAddresses = loggersInReach.defaultAddresses;
    await openImport(phone);
    await press('Loggers');
    await press('Add logger');
    await press('Other Wi-Fi logger');
    await press('Find logger');
    await screen.findByText(UNREACHABLE);
  });

  it('finds it on Retry once the phone is on its Wi-Fi', async () => {
    phone.loggers = loggersInReach;

    await press('Retry');

    expect(await screen.findByText('KL-204817')).toBeOnTheScreen();
  });

  it('leads to the Wi-Fi settings, and to where network access is allowed', async () => {
    await press('Open Wi-Fi settings');
    await press('Open Kerbline’s settings');

    await waitFor(() => expect(phone.opened).toEqual(['Wi-Fi settings', 'app settings']));
  });

  it('goes back one step', async () => {
    await press('Back');

    expect(await screen.findByText('Which logger is it?')).toBeOnTheScreen();
  });
});

describe('a saved logger', () => {
  beforeEach(async () => {
    await openImport((await teamWithLogger()).phone);
    await press('Loggers');
    await press('More for Kart 1 logger');
  });

  it('can be renamed', async () => {
    await press('Rename');
    await type('Name', 'Spare logger');
    await press('Save name');

    expect(
      await screen.findByRole('button', { name: 'Connect to Spare logger' }),
    ).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await press('Remove');
    await press('Remove logger');

    expect(await screen.findByText('No loggers yet')).toBeOnTheScreen();
  });
});

it('takes three taps from Home to the next heat’s laps, with no internet', async () => {
  const { phone } = await teamWithLogger({ wasUsed: true });
  phone.setOnline(false);
  await launch(phone);

  await press('Import');
  await press('Import 2 runs');
  await press('a_0042.xrz');

  expect(await screen.findByRole('checkbox', { name: /^Lap 4, 51\.800/ })).toBeOnTheScreen();
});

it('uploads by itself once the internet is back', async () => {
  const { phone } = await teamWithLogger({ wasUsed: true });
  phone.setOnline(false);
  await importFirstHeat(phone);
  await screen.findByText('Waiting for internet');

  phone.setOnline(true);

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

it('offers a dropped download on Home after a restart, and finishes it on Retry', async () => {
  const { phone, standIn } = await teamWithLogger({ wasUsed: true });
  standIn.controls.fault = { kind: 'drop', atByte: 50_000 };
  await importFirstHeat(phone);
  await screen.findByText(UNREACHABLE);
  standIn.controls.fault = null;

  await launch(phone);
  await press('Retry');

  expect(await screen.findByRole('button', { name: /^Latest run/ })).toHaveTextContent(/52\.310/);
});

it('keeps the screen awake until an import ends, also away from the Import screen', async () => {
  const { phone } = await teamWithLogger({ wasUsed: true });
  let openServer;
  const serverOpens = new Promise((resolve) => (openServer = resolve));
  phone.fetch = (url, init) =>
    url.includes('/files') ? serverOpens.then(() => fetch(url, init)) : fetch(url, init);
  await importFirstHeat(phone);
  await screen.findByText('Uploading');

  await press('Back');
  await waitFor(() => expect(mockScreen.staysAwake).toBe(true));

  openServer();
  await waitFor(() => expect(mockScreen.staysAwake).toBe(false));
});

it('lists no files of a logger with another serial', async () => {
  const { team, logger, phone } = await teamWithLogger();
  await team.add('logger', { ...logger, serial: 'KL-1' });

  await openImport(Object.assign(await team.phoneOf('owner'), { loggers: phone.loggers }));

  expect(await screen.findByText(/another logger \(serial KL-204817\)/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('imports a file instead while the saved logger is out of reach', async () => {
  const { team, standIn } = await teamWithLogger();
  const phone = await team.phoneOf('owner');
  phone.filesToPick = [standIn.controls.files[0]];
  await openImport(phone);
  await screen.findByText(UNREACHABLE);

  await press('Import from files');

  expect(await screen.findByRole('checkbox', { name: 'a_0041.xrz' })).toBeChecked();
});

it('lists the next heat when the user returns to an Import screen that was left open', async () => {
  const { phone, standIn } = await teamWithLogger();
  const nextHeat = standIn.controls.files.pop();
  AppState.addEventListener.mockClear();
  await openImport(phone);
  await screen.findByRole('checkbox', { name: 'a_0041.xrz' });
  standIn.controls.files.push(nextHeat);

  for (const [, onChange] of AppState.addEventListener.mock.calls) onChange('active');

  expect(await screen.findByRole('checkbox', { name: 'a_0042.xrz' })).toBeChecked();
});

it('needs a driver before it imports', async () => {
  await importFirstHeat((await teamWithLogger()).phone);

  expect(await screen.findByText('Choose a driver')).toBeOnTheScreen();
});

it('offers no retired kart', async () => {
  const { team, phone } = await teamWithLogger();
  await team.add('vehicle', aKart({ name: 'Old kart', retired: true }));
  await team.add('vehicle', aKart({ name: 'New kart' }));
  await openImport(phone);

  await press(/^Kart: /);

  await screen.findByRole('radio', { name: 'New kart' });
  expect(screen.queryByRole('radio', { name: 'Old kart' })).toBeNull();
});

it('shows the circuit that the phone is at while a file’s GPS is unknown', async () => {
  const { phone } = await teamWithLogger();
  phone.locationPermission = 'granted';
  phone.position = bundledCircuit(SIMULATED_CIRCUIT_ID).centre;

  await openImport(phone);

  expect(await screen.findByRole('button', { name: /^Circuit: .*7 Laghi/ })).toBeOnTheScreen();
});

it('leaves the circuit to the user when location is denied', async () => {
  const { phone } = await teamWithLogger({ wasUsed: true });
  phone.locationPermission = 'denied';
  await importFirstHeat(phone);

  await press('Choose circuit');
  await press(/7 Laghi/, 'radio');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

it('lets a refused import be assigned again', async () => {
  const { team, driver, phone } = await teamWithLogger({ wasUsed: true });
  phone.setOnline(false);
  await importFirstHeat(phone);
  await screen.findByText('Waiting for internet');
  await team.owner.teams.dataOf(team.id).book.remove({ kind: 'driver', id: driver.id });
  await team.owner.sync.flush();
  phone.setOnline(true);

  await press('Assign run');
  await choose('Driver', 'Senior driver');
  await press('Import run');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});
