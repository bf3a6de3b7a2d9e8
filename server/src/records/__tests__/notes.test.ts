import { randomUUID } from 'node:crypto';
import { aNote } from '../../../../test/builders';
import { refusal, signUp } from '../../../../test/server/client';
import { describeContract } from '../../../../test/server/contract';
import { create, remove, update } from '../../../../test/server/edits';
import { fillTeam } from '../../../../test/server/fullTeam';
import { addMember, createTeam } from '../../../../test/server/team';

describeContract((api) => {
  let owner;
  let coach;
  let saved;
  let note;
  const storedNote = async () => (await owner.list('note')).find(({ id }) => id === note.id);

  beforeEach(async () => {
    owner = await createTeam(await signUp(api));
    coach = await addMember(owner, 'coach');
    saved = await fillTeam(owner);
    note = aNote({ sessionId: saved.session.id, authorId: owner.id, authorName: 'Team owner' });
    await coach.save([create('note', note)]);
  });

  it('names the sender as the author, whoever the note names', async () => {
    expect(await storedNote()).toMatchObject({ authorId: coach.id, authorName: 'Team coach' });
  });

  it('keeps the author when the owner changes a note', async () => {
    await owner.save([update('note', { ...note, text: 'Corrected' })]);

    expect(await storedNote()).toMatchObject({ text: 'Corrected', authorId: coach.id });
  });

  it('lets the owner remove a coach’s note', async () => {
    await owner.save([remove('note', note)]);

    expect(await storedNote()).toBeUndefined();
  });

  it.each([
    ['update', update],
    ['overwrite', create],
    ['remove', remove],
  ])('doesn’t let another coach %s it', async (_verb, write) => {
    const otherCoach = await addMember(owner, 'coach');

    expect(await otherCoach.edit([write('note', note)])).toEqual(refusal(403));
  });

  it('refuses a note on a lap of another session', async () => {
    const session = { ...saved.session, id: randomUUID() };
    await owner.save([create('session', session)]);
    const misplaced = aNote({ sessionId: session.id, lapId: saved.lap.id });

    expect(await coach.edit([create('note', misplaced)])).toEqual(refusal(400, 'lapId'));
  });
});
