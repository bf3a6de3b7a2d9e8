import { screen, waitFor } from '@testing-library/react-native';
import { choose, openTab, press, type } from '../../test/app';
import { aNote } from '../../test/builders';
import { openSession, setOwnerPreferences, teamWithSession } from './sessionScene';

async function expectOnServer(team, kind, records) {
  await waitFor(async () => expect((await team.records()).list(kind)).toMatchObject(records));
}

describe('notes', () => {
  it('puts a note on one lap', async () => {
    const { team } = await teamWithSession();
    await openSession(await team.phoneOf('coach'));
    await openTab('Notes');

    await press('Add note');
    await choose('About', 'Lap 3');
    await type('Note', 'The line to copy');
    await press('Save note');

    expect(await screen.findByText('Lap 3 · 52.310')).toBeOnTheScreen();
  });

  it('changes a note’s text and keeps its time', async () => {
    const { team, session } = await teamWithSession();
    const { id, createdAt } = await team.add('note', aNote({ sessionId: session.id }));
    await openSession(await team.phoneOf('owner'));
    await openTab('Notes (1)');

    await press('Edit note');
    await type('Note', 'Brake earlier after all');
    await press('Save note');

    await expectOnServer(team, 'note', [{ id, createdAt, text: 'Brake earlier after all' }]);
  });

  it('deletes a note after asking', async () => {
    const { team, session } = await teamWithSession();
    await team.add('note', aNote({ sessionId: session.id }));
    await openSession(await team.phoneOf('owner'));
    await openTab('Notes (1)');

    await press('Delete note');
    await press('Delete note');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
    await expectOnServer(team, 'note', []);
  });

  it('lets a mechanic read notes but not write them', async () => {
    const { team, session } = await teamWithSession();
    const note = await team.add('note', aNote({ sessionId: session.id }));
    await openSession(await team.phoneOf('mechanic'));

    await openTab('Notes (1)');

    expect(await screen.findByText(note.text)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /note$/ })).toBeNull();
  });
});

describe('conditions', () => {
  async function openForm(team) {
    await openSession(await team.phoneOf('owner'));
    await openTab('Details');
    await press(/^(Add|Edit) conditions$/);
  }

  it('saves what is entered and leaves the rest empty', async () => {
    const { team } = await teamWithSession();
    await openForm(team);

    await press('Wet', 'radio');
    await type('Air temperature', '12,5');
    await press('Save conditions');

    expect(await screen.findByText('12.5 °C')).toBeOnTheScreen();
    await expectOnServer(team, 'conditions', [
      { purpose: null, surface: 'wet', airTemperatureC: 12.5 },
    ]);
  });

  it('takes and shows a hot pressure in psi, and stores it in bar', async () => {
    const { team } = await teamWithSession();
    await setOwnerPreferences(team, { pressureUnit: 'psi' });
    await openForm(team);

    await type('Hot rear pressure', '14.5');
    await press('Save conditions');

    expect(await screen.findByText('14.5 psi')).toBeOnTheScreen();
    await expectOnServer(team, 'conditions', [{ hotPressureRearBar: expect.closeTo(1) }]);
  });

  it('clears a choice that is tapped again', async () => {
    const { team, session } = await teamWithSession();
    await team.add('conditions', { id: session.id, purpose: 'final' });
    await openForm(team);

    await press('Final', 'radio');
    await press('Save conditions');

    expect(await screen.findByText('None noted')).toBeOnTheScreen();
  });

  it('refuses an impossible temperature beside its field', async () => {
    const { team } = await teamWithSession();
    await openForm(team);

    await type('Air temperature', '180');
    await press('Save conditions');

    expect(await screen.findByText('Enter a number from -30 to 60 °C')).toBeOnTheScreen();
  });
});

describe('the session itself', () => {
  it('is deleted for the team, after saying what goes with it', async () => {
    const { team, session } = await teamWithSession();
    await team.add('note', aNote({ sessionId: session.id }));
    await openSession(await team.phoneOf('mechanic'));
    await openTab('Details');

    await press('Delete session');
    expect(await screen.findByText(/with its recording, 6 laps and 1 note\./)).toBeOnTheScreen();
    await press('Delete session');

    expect(await screen.findByText('Import your first session')).toBeOnTheScreen();
    await expectOnServer(team, 'session', []);
  });

  it('can’t be corrected or deleted by a coach', async () => {
    const { team } = await teamWithSession();
    await openSession(await team.phoneOf('coach'));

    await openTab('Details');

    await screen.findByText('Conditions');
    expect(screen.queryByRole('button', { name: /^(Add|Correct|Delete|Remove) / })).toBeNull();
  });
});
