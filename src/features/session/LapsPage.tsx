import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Prompt, Row, RowGroup, Text } from '../../components/ui';
import { MOST_SELECTED_LAPS, type LapSelection } from '../../hooks/session/useLapSelection';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import { space } from '../../theme/tokens';
import { versionName } from '../setups/setupWording';
import { LapTable } from './LapTable';

interface Props {
  detail: SessionDetail;
  selection: LapSelection;
  debrief: ReactNode;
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
          {debrief}
          <View style={styles.heading}>
            <Text variant="heading" role="heading">
              Lap times
            </Text>
            <Text variant="label" color="soft">
              Select up to {MOST_SELECTED_LAPS} laps to compare
            </Text>
          </View>
          {laps.length === 0 && (
            <Card>
              <Prompt icon="stopwatch-outline" title="No laps" />
            </Card>
          )}
        </>
      }
      below={
        <RowGroup>
          {setup && <Row icon="options-outline" title={versionName(setup)} subtitle="Setup used" />}
          <Row
            icon="map-outline"
            title="Map of the whole recording"
            onPress={() => navigation.navigate('RecordingMap', { sessionId: session.id })}
          />
        </RowGroup>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
});
