import { least } from 'd3-array';
import { useState } from 'react';
import type { Corner, Course, Loop, Position } from '../../../../domain/records/circuit';
import { distanceBetweenM } from '../../../telemetry/geo';
import {
  addCorner,
  moveCorner,
  moveStartLine,
  removeCorner,
  tightestUnmarkedBend,
} from '../../../telemetry/layouts/editCourse';

export interface CourseEditing {
  course: Course;
  /** The path that editing began with, in the driving direction. */
  loop: Loop;
  chosenCorner: Corner | undefined;
  moveLine: (to: Position) => void;
  reverse: () => void;
  chooseCorner: (n: number | null) => void;
  addAndChooseCorner: () => void;
  moveChosenCorner: (to: Position) => void;
  removeChosenCorner: () => void;
}

export function useCourseEditing(
  course: Course,
  onChange: (course: Course) => void,
): CourseEditing {
  // Each move of the line rounds the path a little, so every move starts again from this one.
  const [loop, setLoop] = useState(course.path);
  const [chosenN, chooseCorner] = useState<number | null>(null);

  /** A corner that passes another changes its number. */
  function followCorner(changed: Course, at: Position): void {
    if (changed === course) return;
    onChange(changed);
    chooseCorner(least(changed.corners, (corner) => distanceBetweenM(corner, at))?.n ?? null);
  }

  return {
    course,
    loop,
    chosenCorner: course.corners.find(({ n }) => n === chosenN),
    chooseCorner,
    moveLine: (to) => onChange(moveStartLine({ ...course, path: loop }, to)),
    reverse() {
      const reversed = loop.toReversed();
      setLoop(reversed);
      onChange(moveStartLine({ ...course, path: reversed }, course.startLine));
    },
    addAndChooseCorner() {
      const at = tightestUnmarkedBend(course);
      followCorner(addCorner(course, at), at);
    },
    moveChosenCorner(to) {
      if (chosenN !== null) followCorner(moveCorner(course, chosenN, to), to);
    },
    removeChosenCorner() {
      if (chosenN !== null) onChange(removeCorner(course, chosenN));
      chooseCorner(null);
    },
  };
}
