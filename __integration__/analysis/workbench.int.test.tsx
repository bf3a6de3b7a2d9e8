import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { press } from '../../test/app';
import {
  analyse,
  dragCursorTo,
  firstRun,
  layOut,
  openSessions,
  readout,
  teamWithRuns,
} from './analysisScene';

beforeEach(async () => {
  await openSessions(await teamWithRuns(firstRun));
  await press(/52\.310/);
});

/** React gives a path new props whenever it renders it, even with the same values. */
const pathProps = () =>
  screen
    .getAllByRole('img')
    .flatMap((drawing) => drawing.findAllByType(Path).map(({ props }) => props));

const redrawnSince = (before) => pathProps().filter((props) => !before.includes(props));
const cursorM = () => parseInt(readout('Distance into the lap'));

it('moves the cursor without redrawing a path', async () => {
  await analyse(3, 4);
  const before = pathProps();

  dragCursorTo(0.75);

  await waitFor(() => expect(cursorM()).toBeGreaterThan(800));
  expect(before.length).toBeGreaterThan(10);
  expect(redrawnSince(before)).toHaveLength(0);
});

it('replays without redrawing a path, also while the map follows the kart', async () => {
  await analyse(3, 4);
  await press('Follow the kart', 'switch');
  const before = pathProps();

  await press('Play');

  await waitFor(() => expect(cursorM()).toBeGreaterThan(5));
  expect(redrawnSince(before)).toHaveLength(0);
});

it('goes on playing when the speed is changed', async () => {
  await analyse(3, 4);
  await press('Play');

  await press('Replay speed: 1×');

  await waitFor(() => expect(cursorM()).toBeGreaterThan(30));
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('pauses the replay when the cursor is dragged', async () => {
  await analyse(3, 4);
  await press('Play');
  await waitFor(() => expect(cursorM()).toBeGreaterThan(0));

  dragCursorTo(0.75);

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('zooms to a corner that is tapped in the table', async () => {
  await analyse(3, 4);
  await press('Corners', 'tab');

  await press(/^Turn 4, /);

  expect(await screen.findByText('Turn 4')).toBeOnTheScreen();
  await waitFor(() => expect(cursorM()).toBeGreaterThan(200));
});

it('shows a quarter of the lap after a fourfold pinch', async () => {
  await analyse(3, 4);

  fireGestureHandler(getByGestureTestId('chart-pinch'), [{ scale: 1 }, { scale: 4 }]);

  expect(await screen.findByText(/^3[01]\d m$/)).toBeOnTheScreen();
});

it('opens on the corner that the debrief names', async () => {
  const [finding] = await screen.findAllByText(/^Turn \d+, /);
  const [turn] = finding.props.children.split(',');

  fireEvent.press(finding);

  await screen.findByRole('button', { name: 'Show whole lap', disabled: false });
  expect(screen.getByText(turn)).toBeOnTheScreen();
});

it('scrubs to the end of the whole recording', async () => {
  await press(/whole recording/);
  await screen.findByRole('button', { name: 'Play' });
  await layOut('map');

  fireGestureHandler(getByGestureTestId('scrubber'), [{ x: 1000 }]);

  expect(screen.getByRole('img', { name: 'Map of the whole recording' })).toBeOnTheScreen();
  await waitFor(() => expect(readout('Time into the recording')).toMatch(/^[67]:\d\d$/));
});
