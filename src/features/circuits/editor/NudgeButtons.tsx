import type { ReactElement } from 'react';
import type { Course, Position } from '../../../../domain/records/circuit';
import { Button } from '../../../components/ui';
import { positionFurtherOn } from '../../../telemetry/layouts/editCourse';
import { ButtonRow } from './ButtonRow';

/** Just enough to see on a map of the whole circuit. */
const STEP_M = 5;

interface Props {
  /** What is moved, such as "turn 4". */
  subject: string;
  course: Course;
  from: Position;
  onMove: (to: Position) => void;
}

/** Moves a mark along the track, for gloves and screen readers, which can't aim at the map. */
export function NudgeButtons({ subject, course, from, onMove }: Props): ReactElement {
  return (
    <ButtonRow>
      <Button
        label={`${STEP_M} m earlier`}
        spokenLabel={`Move ${subject} ${STEP_M} m earlier`}
        onPress={() => onMove(positionFurtherOn(course, from, -STEP_M))}
      />
      <Button
        label={`${STEP_M} m later`}
        spokenLabel={`Move ${subject} ${STEP_M} m later`}
        onPress={() => onMove(positionFurtherOn(course, from, STEP_M))}
      />
    </ButtonRow>
  );
}
