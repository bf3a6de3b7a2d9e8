import { screen, waitFor } from '@testing-library/react-native';
import { launch, openTab, press, type } from '../../test/app';
import { someEquipment } from '../../test/builders';
import { startTeam } from '../../test/startTeam';
import { startGarage } from './garageScene';

const expectOnServer = (garage, kind, records) =>
  waitFor(async () => expect(await garage.onServer(kind)).toMatchObject(records));

it('leads from an empty Garage to its first kart', async () => {
  const team = await startTeam();
  await launch(await team.phoneOf('mechanic'));
  await openTab('Garage');

  await press('Add a kart');
  await type('Name', 'Kart 27');
  await press('Save kart');

  expect(await screen.findByRole('button', { name: /Kart 27/ })).toBeOnTheScreen();
});

describe('deleting a kart that has sessions', () => {
  let garage;
  beforeEach(async () => {
    garage = await startGarage();
    await garage.addSession();
    await garage.addSession();
    await garage.openAs('mechanic');
    await press(/Kart 1/);
    await press('Delete kart');
  });

  it('says how many sessions go, and takes them', async () => {
    await screen.findByText(/also deletes its 2 sessions/);

    await press('Delete kart');

    await screen.findByText('No karts yet');
    await expectOnServer(garage, 'session', []);
  });

  it('offers to retire it, which keeps them', async () => {
    await press('Retire it instead');

    await expectOnServer(garage, 'vehicle', [{ retired: true }]);
    expect(await garage.onServer('session')).toHaveLength(2);
  });
});

it('returns a retired kart to racing', async () => {
  const garage = await startGarage();
  await garage.add('vehicle', { ...garage.kart, retired: true });
  await garage.openAs('mechanic');
  await press(/Kart 1/);

  await press('Return to racing');

  await expectOnServer(garage, 'vehicle', [{ retired: false }]);
});

it('renames a piece of equipment', async () => {
  const garage = await startGarage();
  const { id } = await garage.add('equipment', someEquipment());
  await garage.openAs('mechanic');
  await press(/Set A/);

  await press('Edit equipment');
  await type('Name', 'Old slicks');
  await press('Save equipment');

  await expectOnServer(garage, 'equipment', [{ id, name: 'Old slicks' }]);
});

describe('an engine with a run since its reading', () => {
  let garage;
  beforeEach(async () => {
    garage = await startGarage();
    await garage.addSession();
    await garage.openAs('mechanic');
    await press(/X30/);
  });

  it('shows the run behind its hours', async () => {
    expect(await screen.findByRole('button', { name: 'Kart 1' })).toHaveTextContent(/30 min/);
    expect(screen.getByText('10.5 h')).toBeOnTheScreen();
  });

  it('keeps its reading when only the serial number is edited', async () => {
    await press('Edit engine');
    await type('Serial number', 'J-4471');
    await press('Save engine');

    await expectOnServer(garage, 'engine', [{ ...garage.engine, serial: 'J-4471' }]);
  });

  it('takes changed hours as a new reading, which includes that run', async () => {
    await press('Edit engine');
    await type('Hours right now', '12');
    await press('Save engine');

    await screen.findByText('The reading already includes 1 earlier run.');
    await expectOnServer(garage, 'engine', [{ hours: 12 }]);
  });
});
