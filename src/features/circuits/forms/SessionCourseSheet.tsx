import type { ReactElement } from 'react';
import type { Course } from '../../../../domain/records/circuit';
import { ChoiceSheet, Text } from '../../../components/ui';
import { formatDayAndClock, joinFacts } from '../../../helpers/format';
import type { DrivenLayout } from '../../../services/circuits/drawingSources';

interface Props {
  driven: DrivenLayout[];
  onChoose: (course: Course) => void;
  onClose: () => void;
}

export function SessionCourseSheet({ driven, onChoose, onClose }: Props): ReactElement {
  return (
    <ChoiceSheet<Course>
      title="Latest session on each layout"
      options={driven.map(({ layout, layoutName, circuitName, latestSession }) => ({
        value: layout,
        label: formatDayAndClock(latestSession.startedAt),
        detail: joinFacts(circuitName, layoutName),
      }))}
      value={undefined}
      onChoose={onChoose}
      onClose={onClose}
      footer={
        <Text variant="label" color="soft">
          The session stays at its circuit. To move it, open it and choose Correct session.
        </Text>
      }
    />
  );
}
