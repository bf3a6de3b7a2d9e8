import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeMember, listTeams } from '../../src/services/api/teamCalls';
import { choose, launch, openTab, press } from '../../test/app';
import { aCustomCircuit, aDriver, aKart, aLap, aSession, aSetup } from '../../test/builders';
import { startTeam } from '../../test/startTeam';

const junior = aDriver();
const senior = aDriver({ name: 'Senior driver' });
const kart = aKart();
const circuit = aCustomCircuit();
const june = (day) => new Date(2024, 5, day, 12);

/** The junior runs on three days, the second of them wet, and the senior on a fourth. */
async function teamWithRuns() {
  const team = await startTeam();
  const { book, files } = team.owner.teams.dataOf(team.id);
  const addSetup = (rearWidthMm) =>
    team.add('setup', aSetup({ vehicleId: kart.id, createdBy: team.owner.user.id, rearWidthMm }));

  async function addRun({ driver, setup, day, timeMs }) {
    const session = aSession({
      driverId: driver.id,
      vehicleId: kart.id,
      circuitId: circuit.id,
      setupId: setup.id,
      startedAt: june(day).toISOString(),
    });
    await files.store(session.rawKey, new Uint8Array([day]));
    await book.save([
      { kind: 'session', record: session },
      { kind: 'lap', record: aLap({ sessionId: session.id, timeMs }) },
    ]);
    return session;
  }

  await team.add('driver', junior);
  await team.add('driver', senior);
  await team.add('vehicle', kart);
  await team.add('circuit', circuit);
  const [narrow, wide] = [await addSetup(1390), await addSetup(1400)];
  await addRun({ driver: junior, setup: narrow, day: 1, timeMs: 53_000 });
  const wet = await addRun({ driver: junior, setup: narrow, day: 2, timeMs: 59_000 });
  await addRun({ driver: junior, setup: wide, day: 3, timeMs: 52_310 });
  await addRun({ driver: senior, setup: wide, day: 4, timeMs: 51_800 });
  await team.add('conditions', { id: wet.id, surface: 'wet' });
  return team;
}

async function launchAsJuniorsParent() {
  const team = await teamWithRuns();
  const phone = await team.phoneOf('parent');
  const [{ members }] = await listTeams(team.owner.api);
  const { userId } = members.find(({ role }) => role === 'parent');
  await changeMember(team.owner.api, team.id, { userId, driverId: junior.id });
  await launch(phone);
  await screen.findByText('Best laps and progress');
}

async function openSessionsAs(role, team) {
  await launch(await team.phoneOf(role));
  await openTab('Sessions');
}

const listedTimes = () =>
  screen.queryAllByLabelText(/^best lap/).map((time) => time.props.children);

describe('Home', () => {
  it('shows a new team what each block will hold', async () => {
    await launch(await (await startTeam()).phoneOf('owner'));

    for (const text of ['No laps yet', 'No sessions yet', 'Nothing is due', 'No favourites yet']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('offers no import to a coach', async () => {
    await launch(await (await startTeam()).phoneOf('coach'));
    await screen.findByText('No laps yet');

    expect(screen.queryByRole('button', { name: /Import/ })).toBeNull();
  });

  it('opens the team’s latest run, also offline', async () => {
    const phone = await (await teamWithRuns()).phoneOf('coach');
    phone.setOnline(false);
    await launch(phone);

    await press(/^Latest run/);

    expect(await screen.findByRole('heading', { name: 'Senior driver' })).toBeOnTheScreen();
  });

  it('shows a linked member their own driver’s latest run', async () => {
    await launchAsJuniorsParent();

    expect(screen.getByRole('button', { name: /^Latest run/ })).toHaveTextContent(/52\.310/);
  });
});

describe('the Sessions tab', () => {
  it('asks a mechanic for the first session', async () => {
    await openSessionsAs('mechanic', await startTeam());

    expect(await screen.findByText('Import your first session')).toBeOnTheScreen();
  });

  it('starts a linked member on their driver', async () => {
    await launchAsJuniorsParent();

    await openTab('Sessions');

    await screen.findByText('3 of 4 sessions');
    expect(listedTimes()).toEqual(['52.310', '59.000', '53.000']);
  });

  it('shows everything again once filters that match nothing are cleared', async () => {
    await launchAsJuniorsParent();
    await openTab('Sessions');
    await choose('Date', 'Today');
    await screen.findByText('No sessions match');

    await press('Clear filters');

    expect(listedTimes()).toEqual(['51.800', '52.310', '59.000', '53.000']);
  });

  it('narrows the list to one picked day', async () => {
    await openSessionsAs('coach', await teamWithRuns());
    await press('Date: all');
    await press('Pick a day or range');

    await press(/^First day/);
    fireEvent(
      await waitFor(() => screen.UNSAFE_getByType(DateTimePicker)),
      'valueChange',
      {},
      june(2),
    );
    await press('Use this date');
    await press('Show sessions');

    await screen.findByText('1 of 4 sessions');
    expect(listedTimes()).toEqual(['59.000']);
  });
});

describe('a driver’s page', () => {
  beforeEach(async () => {
    await launchAsJuniorsParent();
    await press(/^Best laps and progress/);
    await screen.findByRole('heading', { name: 'Progress' });
  });

  it('spells out the setup change', () => {
    expect(screen.getByRole('button', { name: '3 Jun 2024 · Version 2' })).toHaveTextContent(
      /Rear width: 1390 mm → 1400 mm/,
    );
  });

  it('steps back through the dry sessions, past the wet one', async () => {
    await press('Earlier session');

    expect(screen.getByRole('button', { name: /^Open session: 53\.000/ })).toBeOnTheScreen();
  });

  it('shows the wet sessions on their own', async () => {
    await press('Wet', 'radio');

    expect(screen.getByText('59.000 to beat')).toBeOnTheScreen();
  });

  it('offers a parent no edit', () => {
    expect(screen.queryByRole('button', { name: 'Edit driver' })).toBeNull();
  });
});

it('lets the owner edit a driver who has no laps yet', async () => {
  const team = await startTeam();
  await team.add('driver', junior);
  await launch(await team.phoneOf('owner'));
  await openTab('Team');
  await press(/^Junior driver/);
  await screen.findByText('No lap times yet');

  await press('Edit driver');

  expect(await screen.findByDisplayValue('Junior driver')).toBeOnTheScreen();
});
