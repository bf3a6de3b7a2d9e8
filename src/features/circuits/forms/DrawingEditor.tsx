import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/ui';
import { CourseEditor } from '../editor/CourseEditor';
import { MapCredit } from '../MapCredit';
import type { Drawing } from './drawing';

interface Props {
  drawing: Drawing;
  onChange: (drawing: Drawing) => void;
}

export function DrawingEditor({ drawing, onChange }: Props): ReactElement {
  return (
    <>
      <CourseEditor
        course={drawing.course}
        mayReverse={drawing.mayReverse}
        onChange={(course) => onChange({ ...drawing, course })}
      />
      {drawing.isSketch && (
        <View>
          <Notice message="This outline is from a map. The first run here redraws it from GPS, and keeps your start line." />
          <MapCredit />
        </View>
      )}
    </>
  );
}
