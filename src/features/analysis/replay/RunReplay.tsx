import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { Card } from '../../../components/ui';
import { SPEED_UNIT_NAMES, speedIn } from '../../../helpers/units';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import type { WholeRun } from '../../../services/analysis/wholeRun';
import { useTheme } from '../../../theme/ThemeProvider';
import { space } from '../../../theme/tokens';
import { LiveText } from '../../charts/LiveText';
import { rowAtTime, valueAtRow } from '../../charts/lookUp';
import { MapButton, MapButtons } from '../../map/MapButtons';
import { MapFrame } from '../../map/MapFrame';
import { mapPath } from '../../map/mapPath';
import { Marker } from '../../map/Marker';
import { areaOf } from '../../map/projection';
import { usePlaceOn } from '../../map/usePlaceOn';
import { ReplayBar } from './ReplayBar';

const SPEEDS = [1, 4, 16, 64];

/** A whole recording on a map. The line is thinned, while the marker reads every fix. */
export function RunReplay({ run }: { run: WholeRun }): ReactElement {
  const { colors } = useTheme();
  const { speedUnit } = usePreferences();
  const { timeMs, speedKmh, line } = run;
  const area = useMemo(() => areaOf(line), [line]);
  const [isFollowing, setIsFollowing] = useState(false);
  const clockMs = useSharedValue(timeMs[0]);
  const place = usePlaceOn(run, clockMs);

  const unitsPerKmh = speedIn(speedUnit, 1);
  const unitName = SPEED_UNIT_NAMES[speedUnit];
  const speed = useDerivedValue(() => {
    const nowKmh = valueAtRow(speedKmh, rowAtTime(timeMs, clockMs.get()));
    return `${Math.round(nowKmh * unitsPerKmh)} ${unitName}`;
  });
  const time = useDerivedValue(() => {
    const seconds = Math.floor(Math.max(0, clockMs.get()) / 1000);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  });

  return (
    <View style={styles.page}>
      <Card flush style={styles.map}>
        <MapFrame
          label="Map of the whole recording"
          area={area}
          zoomable
          follow={isFollowing ? place : undefined}
          draw={(canvas) => (
            <Path d={mapPath(canvas, line)} stroke={colors.accent} strokeWidth={1.5} />
          )}
          markers={(camera) => (
            <Marker journey={run} clockMs={clockMs} camera={camera} color={colors.text} />
          )}
        />
        <MapButtons side="right">
          <MapButton
            icon="locate"
            label="Follow the kart"
            isOn={isFollowing}
            onPress={() => setIsFollowing(!isFollowing)}
          />
        </MapButtons>
      </Card>
      <ReplayBar
        clockMs={clockMs}
        fromMs={timeMs[0]}
        toMs={timeMs[timeMs.length - 1]}
        speeds={SPEEDS}
      >
        <LiveText label="Time into the recording" text={time} characters={6} />
        <LiveText label="Speed" text={speed} characters={7.5} />
      </ReplayBar>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  map: { flex: 1 },
});
