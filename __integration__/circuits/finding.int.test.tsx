import { screen } from '@testing-library/react-native';
import { press, type } from '../../test/app';
import { startScene } from './circuitScene';

const MILAN = { lat: 45.46, lon: 9.19 };

async function openCircuits(phoneState) {
  return (await startScene()).openAs('mechanic', phoneState);
}

it('finds a circuit whatever the case and accents', async () => {
  await openCircuits();

  await type('Search circuits', 'WYRAZOW');

  expect(await screen.findByText('Tor Wyrazów')).toBeOnTheScreen();
});

it('offers to add a circuit that the search doesn’t find', async () => {
  await openCircuits();

  await type('Search circuits', 'no such track');

  await screen.findByText('No circuit found');
  expect(screen.getByRole('button', { name: 'Add a missing circuit' })).toBeOnTheScreen();
});

it('links the map credit to its licence', async () => {
  const phone = await openCircuits();
  await type('Search circuits', 'south garda');
  await press(/^South Garda Karting/);

  await press(/OpenStreetMap contributors/, 'link');

  await screen.findByText(/first run here fixes the start line/);
  expect(phone.opened).toEqual(['https://www.openstreetmap.org/copyright']);
});

it('stars a circuit again after its star was taken away', async () => {
  await openCircuits();
  await type('Search circuits', 'orobi');

  await press('Add OrobiKart to favourites');
  await press('Remove OrobiKart from favourites');
  await press('Add OrobiKart to favourites');
  await press('Clear search');

  await screen.findByRole('heading', { name: 'Favourites' });
  expect(screen.getByText('OrobiKart')).toBeOnTheScreen();
});

it('says so when a full phone can’t store a star', async () => {
  const phone = await openCircuits();
  await type('Search circuits', 'orobi');
  phone.isFull = true;

  await press('Add OrobiKart to favourites');

  expect(await screen.findByText('Favourites not changed')).toBeOnTheScreen();
});

describe('Near me', () => {
  it('explains before it asks for the location', async () => {
    const phone = await openCircuits();

    await press('Near me');

    await screen.findByText(/uses this phone’s location/);
    expect(phone.locationPermission).toBe('undetermined');
  });

  it('lists the nearest circuit first once that is allowed', async () => {
    await openCircuits({ position: MILAN });
    await press('Near me');

    await press('Use my location');

    const [nearest] = await screen.findAllByRole('button', { name: /km away/ });
    expect(nearest).toHaveTextContent(/Kartodromo Rozzano.*8\.2 km away/);
  });

  it('leads to the phone’s settings once that is denied', async () => {
    const phone = await openCircuits({ position: MILAN, locationAnswer: 'denied' });
    await press('Near me');

    await press('Use my location');
    await press('Open settings');

    await screen.findByText(/allow Location while using the app/);
    expect(phone.opened).toEqual(['app settings']);
  });

  it('tries again after the phone found no position', async () => {
    const phone = await openCircuits({ locationPermission: 'granted' });
    await press('Near me');
    await screen.findByText('Your position wasn’t found');
    phone.position = MILAN;

    await press('Retry');

    expect(await screen.findByText('Kartodromo Rozzano')).toBeOnTheScreen();
  });
});
