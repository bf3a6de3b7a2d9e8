import { screen } from '@testing-library/react-native';
import { press, type } from '../../test/app';
import { openPage, startGarage } from './garageScene';

let garage;
beforeEach(async () => {
  garage = await startGarage();
});

async function startNewSetup() {
  const phone = await garage.openAs('owner');
  await openPage(/Kart 1/, 'Setups');
  await press('New setup');
  return phone;
}

async function saveSetup() {
  await press('Save setup');
  await screen.findByText('Version 2');
  return (await garage.onServer('setup')).find(({ version }) => version === 2);
}

function preferPsi() {
  const { personal, user, sync } = garage.owner;
  return personal
    .save([{ kind: 'preferences', record: { id: user.id, pressureUnit: 'psi' } }])
    .then(() => sync.flush());
}

it('accepts "0,85" and "11 / 82"', async () => {
  await startNewSetup();

  await type('Rear pressure', '0,85');
  await type('Gearing', '11 / 82');

  await screen.findByText('Ratio 7.45');
  expect(await saveSetup()).toMatchObject({ tyrePressureRearBar: 0.85, gearing: '11/82' });
});

it('changes pressure and gearing without the keyboard', async () => {
  await startNewSetup();

  await press('Decrease front pressure');
  await press('Increase rear sprocket');

  expect(await saveSetup()).toMatchObject({ tyrePressureFrontBar: 0.65, gearing: '11/81' });
});

it.each([
  ['Rear pressure', '2,51', 'Enter a number from 0.3 to 2.5 bar'],
  ['Front pressure', '0.29', 'Enter a number from 0.3 to 2.5 bar'],
  ['Front pressure', '0..8', 'Enter a number from 0.3 to 2.5 bar'],
  ['Gearing', '11-82', 'Enter front and rear teeth, such as 11/82'],
])('refuses %s of "%s" and keeps what was typed', async (label, typed, message) => {
  await startNewSetup();
  await type(label, typed);

  await press('Save setup');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(typed);
});

it('gives the limits in psi to someone who works in psi', async () => {
  await preferPsi();
  await startNewSetup();
  await type('Rear pressure', '0.85');

  await press('Save setup');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number from 4.4 to 36.2 psi');
});

it('stores psi as bar, and leaves an untouched pressure exactly as it was', async () => {
  await preferPsi();
  await startNewSetup();

  await type('Rear pressure', '14,5');

  expect(await saveSetup()).toMatchObject({
    tyrePressureFrontBar: 0.7,
    tyrePressureRearBar: expect.closeTo(1, 3),
  });
});

it('asks before a changed form is left', async () => {
  await startNewSetup();
  await type('Ride height', 'Low');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Ride height')).toHaveDisplayValue('Low');
});

it('calls a version saved offline new until the server has numbered it', async () => {
  const phone = await startNewSetup();
  phone.setOnline(false);
  await press('Save setup');
  expect(await screen.findByRole('button', { name: 'New version' })).toHaveTextContent(/Pending/);

  phone.setOnline(true);

  await screen.findByText('Version 2');
  expect(screen.queryByText('New version')).toBeNull();
});

it('chooses a tyre set that is added from within the form', async () => {
  await startNewSetup();
  await press(/^More/);
  await press('Tyre set: None');
  await press('Add a tyre set');

  await type('Name', 'Wets');
  await press('Save equipment');

  await screen.findByRole('button', { name: 'Tyre set: Wets' });
  const { tyreSetId } = await saveSetup();
  expect(await garage.onServer('equipment')).toMatchObject([{ id: tyreSetId, name: 'Wets' }]);
});
