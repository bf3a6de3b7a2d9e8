import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { CappedRows, Row, Section } from '../../components/ui';
import { MarkNumber } from './MarkNumber';
import type { SetupMark } from './setupMarks';
import { MARK_RADIUS } from './trendGeometry';

const CHANGES_SHOWN_AT_FIRST = 3;

/** What each number on the chart changed, latest first. */
export function SetupMarkList({ marks }: { marks: SetupMark[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="Setup changes">
      <CappedRows
        items={marks.toReversed()}
        keyOf={({ number }) => String(number)}
        shownAtFirst={CHANGES_SHOWN_AT_FIRST}
        renderRow={({ number, setupId, title, lines }) => (
          <Row
            leading={
              <Svg width={2 * MARK_RADIUS} height={2 * MARK_RADIUS}>
                <MarkNumber x={MARK_RADIUS} number={number} />
              </Svg>
            }
            title={title}
            subtitle={lines.join('\n')}
            onPress={() => navigation.navigate('Setup', { setupId })}
          />
        )}
      />
    </Section>
  );
}
