import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import { formatClock, formatDay, formatLapTimeToTenths } from '../../helpers/format';
import type { TrendPoint } from '../../services/sessions/trends';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { AxisLabel } from '../charts/AxisLabel';
import { ValueAxis } from '../charts/ValueAxis';
import { MarkNumber } from './MarkNumber';
import type { SetupMark } from './setupMarks';
import { TICK_COUNT, withRoomForNumber, type TrendGeometry } from './trendGeometry';

interface Props {
  points: TrendPoint[];
  marks: SetupMark[];
  geometry: TrendGeometry;
}

/** The axes, and a numbered line at each setup change: just a tick where they crowd. */
export function TrendBackdrop({ points, marks, geometry }: Props): ReactElement {
  const { colors } = useTheme();
  const { x, y, top, right, bottom, left } = geometry;
  const firstAt = points[0].session.startedAt;
  const lastAt = points[points.length - 1].session.startedAt;
  const numbered = withRoomForNumber(marks, geometry);
  const formatEnd = isSameDay(firstAt, lastAt) ? formatClock : formatDay;

  return (
    <G>
      <ValueAxis
        scale={y}
        left={left - space.sm}
        right={right + space.sm}
        format={formatLapTimeToTenths}
        tickCount={TICK_COUNT}
      />
      <AxisLabel x={left - space.sm} y={bottom + space.gutter} anchor="start">
        {formatEnd(firstAt)}
      </AxisLabel>
      <AxisLabel x={right + space.sm} y={bottom + space.gutter} anchor="end">
        {formatEnd(lastAt)}
      </AxisLabel>
      {marks.map((mark) => (
        <Line
          key={mark.index}
          x1={x(mark.index)}
          x2={x(mark.index)}
          y1={top - space.sm}
          y2={numbered.includes(mark) ? bottom : top}
          stroke={colors.soft}
          strokeOpacity={0.5}
          strokeDasharray={[5, 3]}
        />
      ))}
      {numbered.map(({ index, number }) => (
        <MarkNumber key={index} x={x(index)} number={number} />
      ))}
    </G>
  );
}
