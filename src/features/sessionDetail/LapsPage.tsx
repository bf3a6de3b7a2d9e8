import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup, Text } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import type { DebriefState } from '../../hooks/debrief/useDebrief';
import { MOST_SELECTED_LAPS, type LapSelection } from '../../hooks/sessionDetail/useLapSelection';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import { space } from '../../theme/tokens';
import { DebriefCard } from '../debrief/DebriefCard';
import { SessionStatusNotice, SessionStatusPill } from '../import/SessionStatus';
import { LapTable } from './LapTable';
import { SetupRow } from './SetupRow';

interface Props {
  detail: SessionDetail;
  selection: LapSelection;
  debrief: DebriefState;
}

function TableTitle({ withHint }: { withHint: boolean }): ReactElement {
  return (
    <View style={styles.title}>
      <Text variant="heading" role="heading">
        Lap times
      </Text>
      {withHint && (
        <Text variant="label" color="soft">
          Select up to {MOST_SELECTED_LAPS} to compare
        </Text>
      )}
    </View>
  );
}

export function LapsPage({ detail, selection, debrief }: Props): ReactElement {
  const navigation = useNavigation();
  const { session, setup, laps } = detail;
  return (
    <LapTable
      laps={laps}
      selection={selection}
      above={
        <>
          <SessionStatusNotice sessionId={session.id} />
          <DebriefCard state={debrief} />
          {laps.length > 0 && <TableTitle withHint={laps.some((line) => line.canBeCharted)} />}
        </>
      }
      below={
        <RowGroup>
          {setup && <SetupRow setup={setup} />}
          <Row
            icon="map-outline"
            title="Map of the whole recording"
            onPress={() => navigation.navigate('RecordingMap', { sessionId: session.id })}
          />
          <Row
            icon="document-outline"
            title={session.fileName}
            subtitle={`${formatCount(Math.ceil(session.durationMs / 60_000), 'minute')} recorded`}
            trailing={<SessionStatusPill sessionId={session.id} />}
          />
        </RowGroup>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.sm,
  },
});
