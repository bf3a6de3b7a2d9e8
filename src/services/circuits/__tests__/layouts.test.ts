import { randomUUID } from 'node:crypto';
import { aSession } from '../../../../test/builders';
import { full, fullFromOtherPhone, reversed, short } from '../../../../test/layouts';
import { recordsWith } from '../../../../test/recordsWith';
import { anOval, courseRound } from '../../../../test/tracks';
import { layoutForCourse, layoutOfSession, layoutsAt, sessionsOnLayout } from '../layouts';

const { circuitId } = full;
const layouts = [short, fullFromOtherPhone, reversed, full];
const records = recordsWith({ layout: layouts });
const ifNew = { id: randomUUID(), circuitId, createdAt: '2026-07-01T12:00:00.000Z' };

it('reads matching layouts as the oldest, and keeps a reversed or shorter one apart', () => {
  expect(layoutsAt(records, circuitId)).toEqual([full, reversed, short]);
});

it('picks the same leader on every phone when two layouts are equally old', () => {
  const twin = { ...full, id: randomUUID() };

  expect(layoutsAt(recordsWith({ layout: [full, twin] }), circuitId)).toEqual(
    layoutsAt(recordsWith({ layout: [twin, full] }), circuitId),
  );
});

it('shows an edited layout after the earlier one was read', () => {
  layoutsAt(records, circuitId);

  const edited = recordsWith({ layout: [{ ...full, name: 'National' }] });

  expect(layoutsAt(edited, circuitId)).toMatchObject([{ name: 'National' }]);
});

it('gives a session the layout that leads its own', () => {
  expect(layoutOfSession(records, aSession({ layoutId: fullFromOtherPhone.id }))).toEqual(full);
});

it('gives a session without GPS no layout', () => {
  expect(layoutOfSession(records, aSession({ layoutId: null }))).toBeNull();
});

it('lists the sessions on a layout and on those that match it', () => {
  const sessions = [full.id, fullFromOtherPhone.id, reversed.id, null].map((layoutId) =>
    aSession({ layoutId }),
  );

  const found = sessionsOnLayout(recordsWith({ layout: layouts, session: sessions }), full);

  expect(found).toEqual(sessions.slice(0, 2));
});

it('gives a driven course the layout that matches it', () => {
  expect(layoutForCourse(records, courseRound(anOval(122)), ifNew)).toEqual({
    layout: short,
    isNew: false,
  });
});

it('makes a new layout of a course that matches none', () => {
  const course = courseRound(anOval(300));

  expect(layoutForCourse(records, course, ifNew)).toEqual({
    layout: { ...course, ...ifNew, name: '' },
    isNew: true,
  });
});

it('does not take a layout from another circuit', () => {
  const { layout } = layoutForCourse(records, full, { ...ifNew, circuitId: 'osm-way-2' });

  expect(layout).toMatchObject({ id: ifNew.id, circuitId: 'osm-way-2' });
});
