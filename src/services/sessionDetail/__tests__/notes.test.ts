import { aNote } from '../../../../test/builders';
import { recordsOf } from '../../records/snapshot';
import { notesOf } from '../notes';

const note = aNote({ createdAt: '2026-06-14T10:00:00Z' });
const { sessionId, authorId } = note;
const holding = (...notes) => recordsOf(notes.map((record) => ({ kind: 'note', record })));

it('lists the newest note first', () => {
  const later = aNote({ sessionId, createdAt: '2026-06-14T11:00:00Z' });

  const shown = notesOf(holding(note, later), sessionId, { userId: authorId, role: 'coach' });

  expect(shown.map((each) => each.note)).toEqual([later, note]);
});

it.each([
  ['its author', { userId: authorId, role: 'coach' }],
  ['the owner', { userId: 'someone else', role: 'owner' }],
])('lets %s change a note', (_, reader) => {
  expect(notesOf(holding(note), sessionId, reader)[0].mayChange).toBe(true);
});

it.each([
  ['another coach', { userId: 'someone else', role: 'coach' }],
  ['an author who is now a parent', { userId: authorId, role: 'parent' }],
])('doesn’t let %s change a note', (_, reader) => {
  expect(notesOf(holding(note), sessionId, reader)[0].mayChange).toBe(false);
});
