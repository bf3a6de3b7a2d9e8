import type { Tour } from '../tour';

const compareTwoLaps: Tour = async ({ user, shoot }) => {
  await user.press(/^Lap 2,/, 'checkbox');
  await user.press(/^Lap 4,/, 'checkbox');
  await user.press('Compare laps');
  await user.press('Delta chart', 'img');
  await shoot('two-laps');
  await user.press('Next corner');
  await shoot('corner');

  // A wide window shows the corner table all the time.
  const cornersTab = user.page.getByRole('tab', { name: 'Corners' });
  if (await cornersTab.isVisible()) {
    await cornersTab.click();
    await shoot('corner-table');
    await user.press('Charts', 'tab');
  }
  await user.press('Show whole lap');
};

const chooseTeamMate: Tour = async ({ user, shoot }) => {
  await user.press(/^Reference: /);
  await shoot('reference');
  await user.press('Choose another lap');
  await shoot('reference-sessions');
  await user.press(/Best 50\.960/, 'radio');
  await user.press(/^Lap 3/, 'radio');
  await user.see('50.960');
  await shoot('team-mate');
  await user.press('Compare setups');
  await shoot('setups');
  await user.press('Close');
};

const colourMap: Tour = async ({ user, shoot }) => {
  await user.press('Enlarge map');
  await user.press('Colour the map');
  await user.press(/^Speed/, 'radio');
  await shoot('speed-map');
  await user.press('Shrink map');
};

const saveView: Tour = async ({ user, shoot }) => {
  await user.press(/^View: /);
  await user.press('New view');
  await user.type('View name', 'Engine');
  await user.press('Add chart');
  await user.press('Water temperature', 'radio');
  await user.press('Edit Speed');
  await user.choose('Paired with', 'RPM');
  await user.type('Chart title', 'Power');
  await shoot('chart-editor');
  await user.press('Done');
  await shoot('view-editor');
  await user.press('Save view');
  await user.see('View: Engine');
  await shoot('saved-view', { whole: true });
  await user.press(/^View: /);
  await shoot('views');
  await user.press('Close');
};

export const tour: Tour = async (tools) => {
  const { user, signInAs, shoot } = tools;
  await signInAs('coach');
  await user.press('Sessions', 'tab');
  await user.press(/52\.640/);
  await compareTwoLaps(tools);
  await chooseTeamMate(tools);
  await colourMap(tools);
  await saveView(tools);

  await user.press('Back');
  await user.press(/whole recording/i);
  await user.press('Replay position', 'slider');
  await shoot('whole-recording');
};
