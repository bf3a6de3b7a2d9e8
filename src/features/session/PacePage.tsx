import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, ScrollBody, Text } from '../../components/ui';
import { formatLapTime } from '../../helpers/format';
import type { DebriefState } from '../../hooks/debrief/useDebrief';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import type { PossibleLap } from '../../telemetry/insights/insights';
import { MissingDebrief } from '../debrief/MissingDebrief';
import { ConsistencyCard } from './ConsistencyCard';
import { GearingCard } from './GearingCard';
import { possibleLapSentence } from './paceWording';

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

export function PacePage({
  detail,
  debrief,
}: {
  detail: SessionDetail;
  debrief: DebriefState;
}): ReactElement {
  const refresh = usePullToRefresh();
  const { laps, kart, setup } = detail;
  const insights = debrief.query.data?.insights;

  return (
    <ScrollBody refresh={refresh}>
      {!insights && <MissingDebrief state={debrief} loadingHeight={POSSIBLE_LAP_HEIGHT} />}
      {insights?.possibleLap && <PossibleLapCard possibleLap={insights.possibleLap} />}
      <ConsistencyCard laps={laps} mostVaried={insights?.mostVariedCorner ?? null} />
      {insights?.revs && !kart?.hasGearbox && (
        <GearingCard revs={insights.revs} gearing={setup?.gearing ?? ''} />
      )}
    </ScrollBody>
  );
}
