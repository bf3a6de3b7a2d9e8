import { useState, type ReactElement } from 'react';
import type { Corner } from '../../../../domain/records/circuit';
import { Button, ChoiceSheet } from '../../../components/ui';
import { formatCount, joinFacts } from '../../../helpers/format';
import { ButtonRow } from './ButtonRow';
import { cornerOptions } from './editorWording';
import { Instruction } from './Instruction';
import { NudgeButtons } from './NudgeButtons';
import type { CourseEditing } from './useCourseEditing';

export function CornerControls({ editing }: { editing: CourseEditing }): ReactElement {
  const { course, chosenCorner, chooseCorner, addAndChooseCorner } = editing;
  const [picking, setPicking] = useState(false);
  const count = course.corners.length;

  if (chosenCorner) return <ChosenCorner corner={chosenCorner} editing={editing} />;
  return (
    <>
      <Instruction
        step="Tap a corner to move or remove it"
        state={`${formatCount(count, 'corner')}, numbered from the line`}
      />
      <ButtonRow>
        <Button label="Pick corner" disabled={count === 0} onPress={() => setPicking(true)} />
        <Button label="Add corner" onPress={addAndChooseCorner} />
      </ButtonRow>
      {picking && (
        <ChoiceSheet
          title="Corner"
          options={cornerOptions(course)}
          value={undefined}
          onChoose={chooseCorner}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function ChosenCorner({
  corner,
  editing,
}: {
  corner: Corner;
  editing: CourseEditing;
}): ReactElement {
  const { course, chooseCorner, moveChosenCorner, removeChosenCorner } = editing;
  const [{ label, detail }] = cornerOptions({ ...course, corners: [corner] });
  const subject = `turn ${corner.n}`;
  return (
    <>
      <Instruction step={`Tap the track to move ${subject}`} state={joinFacts(label, detail)} />
      <NudgeButtons subject={subject} course={course} from={corner} onMove={moveChosenCorner} />
      <ButtonRow>
        <Button
          variant="danger"
          label="Remove"
          spokenLabel={`Remove ${subject}`}
          onPress={removeChosenCorner}
        />
        <Button
          label="Done"
          spokenLabel={`Done with ${subject}`}
          onPress={() => chooseCorner(null)}
        />
      </ButtonRow>
    </>
  );
}
