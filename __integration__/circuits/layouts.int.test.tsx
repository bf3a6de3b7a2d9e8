import { screen } from '@testing-library/react-native';
import { sampleFiles } from '../../dev/sampleFiles';
import { SIMULATED_CIRCUIT_ID } from '../../dev/simulator/track';
import { distanceBetweenM } from '../../src/telemetry/geo';
import { choose, openTab, press, type } from '../../test/app';
import { aLayout } from '../../test/builders';
import { placeOf } from '../../test/tracks';
import { anOvalRun, OVAL, startScene, tapMap } from './circuitScene';

/** The page of a custom circuit with one oval layout, and these runs on it. */
async function openClubTrack({ role = 'mechanic', runs = [] } = {}) {
  const scene = await startScene();
  const { id: circuitId } = await scene.addClubTrack();
  await scene.add('layout', aLayout({ ...OVAL, circuitId }));
  for (const run of runs) await scene.drive(circuitId, run);
  await scene.openAs(role);
  await press(/^Club track/);
  return scene;
}

async function saveLayout(scene) {
  await type('Layout name', 'Corrected');
  await press('Save layout');
  const [layout] = await scene.expectOnServer('layout', [{ name: 'Corrected' }]);
  return layout;
}

it('leaves stored lap times as they are when the line is corrected', async () => {
  const scene = await openClubTrack({ runs: [anOvalRun()] });
  const lapsBefore = (await scene.records()).list('lap');
  await press('Edit layout');
  await screen.findByText(/^Stored lap times stay as they are/);

  await tapMap(200, 150);
  const { startLine } = await saveLayout(scene);

  expect(placeOf(startLine)).toEqual([30, 100]);
  expect((await scene.records()).list('lap')).toEqual(lapsBefore);
  expect(await screen.findByRole('button', { name: /^Team best/ })).toHaveTextContent(/25\.100/);
});

it('steps the line along the track with buttons', async () => {
  const scene = await openClubTrack();
  await press('Edit layout');

  await press('Move the line 5 m later');
  await press('Move the line 5 m later');

  expect(placeOf((await saveLayout(scene)).startLine)).toEqual([0, 110]);
});

it('numbers an added corner by where it is tapped', async () => {
  const scene = await openClubTrack();
  await press('Edit layout');
  await openTab('Corners');

  await press('Add corner');
  await tapMap(200, 150);

  const { corners } = await saveLayout(scene);
  expect(corners.map((corner) => [corner.n, placeOf(corner)[1]])).toEqual([
    [1, 215],
    [2, 100],
    [3, -15],
  ]);
});

it('removes the corner that was tapped', async () => {
  const scene = await openClubTrack();
  await press('Edit layout');
  await openTab('Corners');

  await tapMap(150, 30);
  await press('Remove turn 1');

  expect((await saveLayout(scene)).corners).toEqual([{ ...OVAL.corners[1], n: 1 }]);
});

it('asks before a moved line is discarded', async () => {
  await openClubTrack();
  await press('Edit layout');
  await press('Move the line 5 m earlier');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('makes a second layout of a reversed run, which can be named', async () => {
  const reversedRun = anOvalRun({ reversed: true, lapTimesMs: [24_800] });
  await openClubTrack({ runs: [anOvalRun(), reversedRun] });

  await choose('Layout', /m anticlockwise/);
  await press('Edit layout');
  await type('Layout name', 'Reversed');
  await press('Save layout');

  await screen.findByRole('button', { name: 'Layout: Reversed' });
  expect(screen.getByRole('button', { name: /^Team best/ })).toHaveTextContent(/24\.800/);
  expect(screen.queryByText('25.100')).not.toBeOnTheScreen();
});

it('keeps a line set on a listed outline when the first run arrives', async () => {
  const scene = await startScene();
  await scene.openAs('mechanic');
  await type('Search circuits', '7 laghi');
  await press(/^Circuito Internazionale 7 Laghi/);
  await press('Set start line');
  await tapMap(100, 80);
  const sketch = await saveLayout(scene);

  const { layoutId } = await scene.drive(SIMULATED_CIRCUIT_ID, sampleFiles(new Date())[0]);

  const learnt = (await scene.records()).get('layout', layoutId);
  expect(distanceBetweenM(learnt.startLine, sketch.startLine)).toBeLessThan(10);
});

it('deletes a layout that has no sessions', async () => {
  const scene = await openClubTrack();

  await press('Delete layout');
  await screen.findByText(/^Delete the layout/);
  await press('Delete layout');

  await screen.findByText('No map yet');
  await scene.expectOnServer('layout', []);
});

it('offers to delete neither a layout nor a circuit that has sessions', async () => {
  await openClubTrack({ runs: [anOvalRun()] });

  await screen.findByText('Best laps');
  expect(screen.queryAllByRole('button', { name: /^Delete/ })).toEqual([]);
});

it.each(['coach', 'driver', 'parent'])('shows a %s no way to change a circuit', async (role) => {
  await openClubTrack({ role });

  await screen.findByText('Clockwise');
  expect(screen.queryAllByRole('button', { name: /^(Edit|Delete)/ })).toEqual([]);

  await press('Back');

  await screen.findByRole('heading', { name: 'Circuits' });
  expect(screen.queryByRole('button', { name: 'Add a circuit' })).not.toBeOnTheScreen();
});
