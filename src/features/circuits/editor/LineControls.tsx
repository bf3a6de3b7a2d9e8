import type { ReactElement } from 'react';
import { Button } from '../../../components/ui';
import { lineSummary } from './editorWording';
import { Instruction } from './Instruction';
import { NudgeButtons } from './NudgeButtons';
import type { CourseEditing } from './useCourseEditing';

interface Props {
  editing: CourseEditing;
  mayReverse: boolean;
}

export function LineControls({ editing, mayReverse }: Props): ReactElement {
  const { course, moveLine, reverse } = editing;
  return (
    <>
      <Instruction step="Tap the track at the start/finish line" state={lineSummary(course)} />
      <NudgeButtons subject="the line" course={course} from={course.startLine} onMove={moveLine} />
      {mayReverse && <Button icon="swap-horizontal" label="Reverse direction" onPress={reverse} />}
    </>
  );
}
