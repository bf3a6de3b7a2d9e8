import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '../../components/ui';
import { useSetupTerms } from '../../hooks/garage/useSetups';
import type { Trend } from '../../services/sessions/trends';
import { trendWording } from './progressWording';
import { SessionStepper } from './SessionStepper';
import { SetupMarkList } from './SetupMarkList';
import { setupMarks } from './setupMarks';
import { TrendChart } from './TrendChart';

export function TrendView({ trend }: { trend: Trend }): ReactElement {
  const { points } = trend;
  const marks = setupMarks(points, useSetupTerms());
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const found = points.findIndex(({ session }) => session.id === selectedId);
  const selection = {
    selected: found === -1 ? points.length - 1 : found,
    onSelect: (index: number) => setSelectedId(points[index].session.id),
  };
  const selectedMark = marks.find(({ index }) => index === selection.selected);
  const { headline, detail } = trendWording(trend);

  return (
    <>
      <Card>
        <View accessible>
          <Text variant="title">{headline}</Text>
          <Text variant="label" color="soft">
            {detail}
          </Text>
        </View>
        {points.length > 1 && (
          <>
            <TrendChart points={points} marks={marks} {...selection} />
            <SessionStepper points={points} {...selection} />
          </>
        )}
        {selectedMark && (
          <View accessible>
            <Text variant="label" medium>
              Changed for this session
            </Text>
            <Text variant="label" color="soft">
              {selectedMark.lines.join('\n')}
            </Text>
          </View>
        )}
      </Card>
      {marks.length > 0 && <SetupMarkList marks={marks} />}
    </>
  );
}
