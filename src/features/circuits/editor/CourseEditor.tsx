import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course } from '../../../../domain/records/circuit';
import { Card, Segments, type Option } from '../../../components/ui';
import { space } from '../../../theme/tokens';
import { CourseMap } from '../../map/CourseMap';
import { useMapHeight } from '../useMapHeight';
import { CornerControls } from './CornerControls';
import { LineControls } from './LineControls';
import { useCourseEditing } from './useCourseEditing';

type Part = 'line' | 'corners';

const PARTS: Option<Part>[] = [
  { value: 'line', label: 'Start line' },
  { value: 'corners', label: 'Corners' },
];

interface Props {
  course: Course;
  mayReverse: boolean;
  onChange: (course: Course) => void;
}

/** A map on which the start line and the corners are placed. Another course needs a new editor. */
export function CourseEditor({ course, mayReverse, onChange }: Props): ReactElement {
  const [part, setPart] = useState<Part>('line');
  const editing = useCourseEditing(course, onChange);
  const isOnLine = part === 'line';
  const chosen = isOnLine ? undefined : editing.chosenCorner;

  return (
    <>
      <Segments role="tab" label="What to place" options={PARTS} value={part} onChange={setPart} />
      <Card flush>
        <CourseMap
          label="Map of the layout"
          height={useMapHeight()}
          loop={editing.loop}
          startLine={course.startLine}
          corners={course.corners}
          highlighted={chosen && [chosen.n]}
          zoomable
          onTap={isOnLine ? editing.moveLine : editing.moveChosenCorner}
          onTapCorner={isOnLine || chosen ? undefined : editing.chooseCorner}
        />
        <View style={styles.controls}>
          {isOnLine ? (
            <LineControls editing={editing} mayReverse={mayReverse} />
          ) : (
            <CornerControls editing={editing} />
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
