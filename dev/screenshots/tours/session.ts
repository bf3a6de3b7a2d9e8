import type { Tour } from '../tour';

const visitLaps: Tour = async ({ user, shoot }) => {
  await user.see(/^Turn \d+, /);
  await shoot('debrief');
  await user.press(/^Lap 3,/, 'checkbox');
  await user.press(/^Lap 4,/, 'checkbox');
  await shoot('laps', { whole: true });
  await user.press(/Setup used/);
  await shoot('setup');
  await user.press('Close');
  await user.press('Pace', 'tab');
  await shoot('pace', { whole: true });
};

const writeNote: Tour = async ({ user, shoot }) => {
  await user.press(/^Notes/, 'tab');
  await user.press('Add note');
  await user.choose('About', 'Lap 4');
  await user.type('Note', 'Good first sector. Brake a kart length later for the hairpin.');
  await shoot('note-form');
  await user.press('Save note');
  await user.see('Add note');
  await shoot('notes');
};

const visitDetails: Tour = async ({ user, shoot }) => {
  await user.press('Details', 'tab');
  await user.press(/(Add|Edit) conditions/);
  await user.press('Heat', 'radio');
  await user.press('Damp', 'radio');
  await user.type('Air temperature', '14');
  await user.type('Hot front pressure', '0,82');
  await user.type('Hot rear pressure', '0,86');
  await shoot('conditions-form', { whole: true });
  await user.press('Save conditions');
  await user.see('Edit conditions');
  await shoot('details', { whole: true });
  await user.press('Delete session');
  await shoot('delete');
  await user.press('Cancel');
};

export const tour: Tour = async (tools) => {
  const { user, signInAs, shoot } = tools;
  await signInAs('owner');
  await user.press('Sessions', 'tab');
  await user.press(/52\.640/);
  await visitLaps(tools);
  await writeNote(tools);
  await visitDetails(tools);

  await user.press('Laps', 'tab');
  await user.see('Best in the same conditions');
  await shoot('other-conditions');

  await user.press('Back');
  await user.press(/52\.120/);
  await user.see(/^A personal best/);
  await shoot('personal-best');
};
