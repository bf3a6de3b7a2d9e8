import { reverseCourse } from '../src/telemetry/layouts/editCourse';
import { aLayout } from './builders';
import { anOval, at, courseRound } from './tracks';

const learntOn = (day, course) => aLayout({ ...course, createdAt: `2026-06-0${day}T12:00:00Z` });

export const full = learntOn(1, courseRound(anOval()));
export const fullFromOtherPhone = learntOn(2, courseRound(anOval(202), at(30, 50)));
export const reversed = learntOn(3, reverseCourse(full));
export const short = learntOn(4, courseRound(anOval(120)));
