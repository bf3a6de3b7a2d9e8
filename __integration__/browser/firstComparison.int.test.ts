import { startMetro } from '../../dev/preview/metro';
import { FIRST_BUNDLE_MS, startPreview } from '../../dev/preview/startPreview';
import { Visitor } from '../../dev/preview/visitor';
import { LOOKS } from '../../dev/screenshots/looks';

let metro;
let preview;

beforeAll(async () => {
  metro = await startMetro();
  preview = await startPreview(metro.url);
});

afterAll(() => Promise.all([preview?.stop(), metro?.stop()]));

async function onNewPhone() {
  return new Visitor(await preview.openApp(LOOKS['phone-light']));
}

async function enterLogin(user) {
  await user.type('E-mail', 'mechanic@example.com');
  await user.type('Password', 'late-apex-1');
}

async function startTeam(user) {
  await user.press('Create an account');
  await user.type('Your name', 'Team mechanic');
  await enterLogin(user);
  await user.press('Sign up');
  await user.press('Create team');
  await user.type('Team name', 'Blue Kart');
  await user.press('Create team');
}

async function saveLogger(user) {
  await user.press('Import');
  await user.press('Add logger');
  await user.press(/^Other Wi-Fi logger/);
  await user.press('Find logger');
  await user.type('Name', 'Kart 1 logger');
  await user.press('Save logger');
}

async function addOnTheSpot(user, field, name) {
  await user.press(new RegExp(`^${field}: `));
  await user.press(`Add a ${field.toLowerCase()}`);
  await user.type('Name', name);
  await user.press(`Add ${field.toLowerCase()}`);
  await user.see(name);
}

async function importFirstRun(user) {
  await user.press('Connect to Kart 1 logger');
  await user.page.getByRole('checkbox', { name: 'a_0041.xrz' }).check();
  await user.page.getByRole('checkbox', { name: 'a_0042.xrz' }).uncheck();
  await addOnTheSpot(user, 'Driver', 'Junior driver');
  await addOnTheSpot(user, 'Kart', 'Kart 1');
  await user.press('Import 1 run');
  await user.see('Ready');
}

it(
  'takes a run from a new team’s logger, through PostgreSQL, to a comparison on a second phone',
  async () => {
    const atTheKart = await onNewPhone();
    await startTeam(atTheKart);
    await saveLogger(atTheKart);
    await importFirstRun(atTheKart);

    const inTheTent = await onNewPhone();
    await enterLogin(inTheTent);
    await inTheTent.press('Sign in');
    await inTheTent.press(/Blue Kart/);
    await inTheTent.press(/^Latest run/);
    await inTheTent.press(/^Lap 3, 52\.900/, 'checkbox');
    await inTheTent.press(/^Lap 4, 52\.310/, 'checkbox');
    await inTheTent.press('Compare laps');

    expect(await inTheTent.page.getByText(/^Lap 3 ends at/).textContent()).toBe(
      'Lap 3 ends at +0.590 s',
    );
    expect(preview.errors).toEqual([]);
  },
  FIRST_BUNDLE_MS,
);
