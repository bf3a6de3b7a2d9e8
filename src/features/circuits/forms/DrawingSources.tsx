import { useState, type ReactElement } from 'react';
import type { Position } from '../../../../domain/records/circuit';
import { FailureNotice, LoadingBlocks, Row, RowGroup, Text } from '../../../components/ui';
import { useDrivenLayouts, usePickCourse } from '../../../hooks/circuits/useDrawingSources';
import { drawingOfOutline, drawingOfRun, type Drawing } from './drawing';
import { OutlineSheet } from './OutlineSheet';
import { SessionCourseSheet } from './SessionCourseSheet';

interface Props {
  /** Where the circuit is, if a run has said so. */
  centre: Position | null;
  onDraw: (drawing: Drawing) => void;
}

export function DrawingSources({ centre, onDraw }: Props): ReactElement {
  const [sheet, setSheet] = useState<'session' | 'outline' | null>(null);
  const driven = useDrivenLayouts();
  const reading = usePickCourse();
  const close = (): void => setSheet(null);

  function pickFile(): void {
    reading.mutate(undefined, { onSuccess: (course) => course && onDraw(drawingOfRun(course)) });
  }

  if (reading.isPending) return <LoadingBlocks />;
  return (
    <>
      <FailureNotice error={reading.error} />
      <RowGroup>
        <Row
          icon="document-outline"
          title="Draw from a file"
          subtitle="A recording with a full lap of GPS"
          onPress={pickFile}
        />
        {driven.length > 0 && (
          <Row
            icon="stopwatch-outline"
            title="Draw from a session"
            subtitle="A run that the team has imported"
            onPress={() => setSheet('session')}
          />
        )}
        <Row
          icon="map-outline"
          title="Draw from a listed circuit"
          subtitle="Its outline, with your start line"
          onPress={() => setSheet('outline')}
        />
      </RowGroup>
      <Text variant="label" color="soft">
        You can save without a map, as for an indoor track. The first run with GPS draws one.
      </Text>
      {sheet === 'session' && (
        <SessionCourseSheet
          driven={driven}
          onChoose={(course) => onDraw(drawingOfRun(course))}
          onClose={close}
        />
      )}
      {sheet === 'outline' && (
        <OutlineSheet
          near={centre}
          onChoose={(shape) => onDraw(drawingOfOutline(shape))}
          onClose={close}
        />
      )}
    </>
  );
}
