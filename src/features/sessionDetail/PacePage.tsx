import { useNavigation } from '@react-navigation/native';
import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Row, RowGroup, Text } from '../../components/ui';
import { formatLapTime } from '../../helpers/format';
import type { DebriefState } from '../../hooks/debrief/useDebrief';
import { MOST_SELECTED_LAPS } from '../../hooks/sessionDetail/useLapSelection';
import type { SessionDebrief } from '../../services/debrief/sessionDebrief';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import type { PossibleLap } from '../../telemetry/insights/insights';
import { MissingDebrief } from '../debrief/MissingDebrief';
import { SyncedBody } from '../shell/SyncedBody';
import { ConsistencyCard } from './ConsistencyCard';
import { GearingCard } from './GearingCard';
import { formatDeviation, possibleLapSentence } from './paceWording';

const POSSIBLE_LAP_HEIGHT = 118;

function PossibleLapCard({ possibleLap }: { possibleLap: PossibleLap }): ReactElement {
  return (
    <Card>
      <View>
        <Text variant="heading" role="heading">
          Possible lap
        </Text>
        <Text variant="display" tabular>
          {formatLapTime(possibleLap.timeMs)}
        </Text>
        <Text variant="label" color="soft">
          {possibleLapSentence(possibleLap)}
        </Text>
      </View>
    </Card>
  );
}

/** Opens the session's quickest laps at that corner. */
function VariedCornerRow({ debrief }: { debrief: SessionDebrief }): ReactElement | null {
  const navigation = useNavigation();
  if (!debrief.insights.mostVariedCorner) return null;

  const { corner, spreadMs } = debrief.insights.mostVariedCorner;
  const quickest = sort(debrief.laps, (lap) => lap.timeMs).slice(0, MOST_SELECTED_LAPS);
  const lapIds = quickest.map((lap) => lap.id);
  return (
    <RowGroup>
      <Row
        title={`Turn ${corner} varies most`}
        subtitle={`${formatDeviation(spreadMs)} from lap to lap`}
        onPress={() => navigation.navigate('Analysis', { lapIds, corner })}
      />
    </RowGroup>
  );
}

export function PacePage({
  detail,
  debrief,
}: {
  detail: SessionDetail;
  debrief: DebriefState;
}): ReactElement {
  const { laps, kart, setup } = detail;
  const measured = debrief.query.data;
  const insights = measured?.insights;

  return (
    <SyncedBody>
      {!insights && <MissingDebrief state={debrief} loadingHeight={POSSIBLE_LAP_HEIGHT} />}
      {insights?.possibleLap && <PossibleLapCard possibleLap={insights.possibleLap} />}
      <ConsistencyCard laps={laps} />
      {measured && <VariedCornerRow debrief={measured} />}
      {insights?.revs && !kart?.hasGearbox && (
        <GearingCard revs={insights.revs} gearing={setup?.gearing ?? ''} />
      )}
    </SyncedBody>
  );
}
