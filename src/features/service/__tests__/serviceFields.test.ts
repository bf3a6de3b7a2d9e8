import { movedToDay, serviceFormSchema } from '../serviceFields';

const june = (day, hours) => new Date(2026, 5, day, hours);
const now = june(14, 16);

it('gives a record that is moved to today the present time', () => {
  expect(movedToDay(june(12, 9), june(14, 9), now)).toEqual(now);
});

it('keeps a time that was set when the same day is picked again', () => {
  expect(movedToDay(june(14, 9), june(14, 9), now)).toEqual(june(14, 9));
});

it('keeps the time of day on an earlier day', () => {
  expect(movedToDay(june(14, 9), june(12, 9), now)).toEqual(june(12, 9));
});

it('refuses a time that is still to come', () => {
  const doneAt = new Date(Date.now() + 3_600_000).toISOString();

  const { error } = serviceFormSchema.safeParse({ item: 'Piston', doneAt, files: [] });

  expect(error.issues).toMatchObject([
    { path: ['doneAt'], message: 'Choose a time that has passed' },
  ]);
});
