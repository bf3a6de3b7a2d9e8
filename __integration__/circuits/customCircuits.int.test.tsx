import { screen } from '@testing-library/react-native';
import { press, type } from '../../test/app';
import { placeOf } from '../../test/tracks';
import { anOvalRun, startScene, tapMap } from './circuitScene';

const HALFWAY_DOWN_BACK_STRAIGHT = [expect.closeTo(30, -1), expect.closeTo(100, -1)];

async function startNewCircuit(scene, phoneState) {
  await scene.openAs('mechanic', phoneState);
  await press('Add a circuit');
  await type('Name', 'Home track');
}

it('makes a circuit from a recording, with the start line where the map was tapped', async () => {
  const scene = await startScene();
  await startNewCircuit(scene, { filesToPick: [anOvalRun()] });
  await press(/^Draw from a file/);

  await tapMap(200, 150);
  await press('Save circuit');

  await screen.findByRole('heading', { name: 'Home track' });
  const [circuit] = await scene.expectOnServer('circuit', [{ name: 'Home track' }]);
  const [{ startLine }] = await scene.expectOnServer('layout', [{ circuitId: circuit.id }]);
  expect(placeOf(startLine)).toEqual(HALFWAY_DOWN_BACK_STRAIGHT);
});

it('reverses an outline whose direction the map doesn’t know', async () => {
  await startNewCircuit(await startScene());
  await press(/^Draw from a listed circuit/);
  await type('Search circuits', 'south garda');
  await press(/^South Garda Karting/, 'radio');
  await screen.findByText(/^Clockwise/);

  await press('Reverse direction');
  await press('Save circuit');

  expect(await screen.findByText('Anticlockwise')).toBeOnTheScreen();
});

it('copies a session’s course, and leaves its own circuit as it was', async () => {
  const scene = await startScene();
  const session = await scene.drive((await scene.addClubTrack()).id, anOvalRun());
  const learnt = (await scene.records()).get('layout', session.layoutId);
  await startNewCircuit(scene);

  await press(/^Draw from a session/);
  await press(/Club track/, 'radio');
  await press('Save circuit');

  const layouts = await scene.expectOnServer('layout', [
    { path: learnt.path },
    { path: learnt.path },
  ]);
  expect(layouts).toContainEqual(learnt);
});

it('says why a file gives no map, and keeps the typed name', async () => {
  const empty = { name: 'empty.xrk', bytes: new Uint8Array(0) };
  await startNewCircuit(await startScene(), { filesToPick: [empty] });

  await press(/^Draw from a file/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/empty/);
  expect(screen.getByDisplayValue('Home track')).toBeOnTheScreen();
});

it('saves an indoor track without a map, in a region as the list spells it', async () => {
  const scene = await startScene();
  await startNewCircuit(scene);

  await press(/^Country: /);
  await type('Search countries', 'argen');
  await press('Argentina', 'radio');
  await type('Region', 'buenos');
  await press('Buenos Aires');
  await press('Save circuit');

  await screen.findByText('No map yet');
  await scene.expectOnServer('circuit', [{ country: 'AR', region: 'Buenos Aires', centre: null }]);
});

it('puts a run from an unlisted track on the one layout that was made for it', async () => {
  const scene = await startScene();
  await scene.openAs('mechanic', { filesToPick: [anOvalRun()] });
  await press('Home');
  await press('Import');
  await press('Import from files');
  await screen.findByText(/This track isn’t listed/);

  await press(/^Circuit: /);
  await press('Add a circuit');
  await type('Name', 'Home track');
  await tapMap(200, 150);
  await press('Save circuit');
  await press('Import 1 run');

  const [{ layoutId }] = await scene.expectOnServer('session', [{ fileName: 'oval.xrk' }]);
  const [{ startLine }] = await scene.expectOnServer('layout', [{ id: layoutId }]);
  expect(placeOf(startLine)).toEqual(HALFWAY_DOWN_BACK_STRAIGHT);
});

it('renames a custom circuit', async () => {
  const scene = await startScene();
  await scene.addClubTrack();
  await scene.openAs('mechanic');
  await press(/^Club track/);

  await press('Edit circuit');
  await type('Name', 'Winter track');
  await press('Save circuit');

  expect(await screen.findByRole('heading', { name: 'Winter track' })).toBeOnTheScreen();
});

it('deletes a custom circuit that has no sessions', async () => {
  const scene = await startScene();
  await scene.addClubTrack();
  await scene.openAs('mechanic');
  await press(/^Club track/);

  await press('Delete circuit');
  await screen.findByText('Delete Club track?');
  await press('Delete circuit');

  await screen.findByRole('heading', { name: 'Circuits' });
  await scene.expectOnServer('circuit', []);
});
