import { fireEvent, screen } from '@testing-library/react-native';
import { writeXrk } from '../../dev/formatWriters/writeXrk';
import { simulateRun } from '../../dev/simulator/simulateRun';
import { launch, openTab, press, type } from '../../test/app';
import { analyse, firstRun, openSessions, teamWithRuns } from './analysisScene';

const runWithoutSensors = {
  name: 'gps.xrk',
  bytes: writeXrk({ ...simulateRun({ lapTimesMs: [53_500, 53_800] }), channels: [] }),
};

const chartNames = () =>
  screen.getAllByRole('img', { name: / chart$/ }).map(({ props }) => props['aria-label']);

/** Leaves the editor open on "Engine", with speed above rpm. */
async function draftView(...otherRuns) {
  const phone = await openSessions(await teamWithRuns(firstRun, ...otherRuns));
  await press(/52\.310/);
  await analyse(3, 4);
  await press('View: Standard');
  await press('New view');
  await type('View name', 'Engine');
  await press('Add chart');
  await press('RPM', 'radio');
  return phone;
}

async function saveView(name = 'Engine') {
  await press('Save view');
  await screen.findByRole('button', { name: `View: ${name}` });
}

it('shows the charts in the order that they were dragged into', async () => {
  await draftView();

  fireEvent(screen.getByTestId('view-charts'), 'reorder', { from: 1, to: 0 });
  await saveView();

  expect(chartNames()).toEqual(['Delta chart', 'RPM chart', 'Speed chart']);
});

it('lets a screen reader move a chart', async () => {
  await draftView();

  fireEvent(screen.getByRole('button', { name: 'Reorder RPM' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await saveView();

  expect(chartNames()).toEqual(['Delta chart', 'RPM chart', 'Speed chart']);
});

it('edits a saved view in place', async () => {
  await draftView();
  await saveView();

  await press('View: Engine');
  await press('Edit Engine');
  await type('View name', 'Revs');
  await press('Remove Speed');
  await saveView('Revs');

  expect(chartNames()).toEqual(['Delta chart', 'RPM chart']);
  await press('View: Revs');
  expect(screen.queryByRole('radio', { name: 'Engine' })).toBeNull();
});

it('goes back to the standard view when the one in use is deleted', async () => {
  await draftView();
  await saveView();

  await press('View: Engine');
  await press('Delete Engine');
  await press('Delete view');

  expect(await screen.findByRole('button', { name: 'View: Standard' })).toBeOnTheScreen();
});

it('remembers the view after a restart, and says which channel a session lacks', async () => {
  const phone = await draftView(runWithoutSensors);
  await saveView();

  await launch(phone);
  await openTab('Sessions');
  await press(/53\.500/);
  await analyse(1, 2);

  expect(screen.getByText('RPM wasn’t recorded in this session.')).toBeOnTheScreen();
});
