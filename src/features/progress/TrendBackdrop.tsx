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

/** The axes, and a numbered line at each setup change. */
export function TrendBackdrop({ points, marks, geometry }: Props): ReactElement {
  const { colors } = useTheme();
  const { x, y, top, right, bottom, left } = geometry;
  const firstAt = points[0].session.startedAt;
  const lastAt = points[points.length - 1].session.startedAt;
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
      {marks.map(({ index }) => (
        <Line
          key={index}
          x1={x(index)}
          x2={x(index)}
          y1={top - space.sm}
          y2={bottom}
          stroke={colors.soft}
          strokeDasharray="1 4"
        />
      ))}
      {withRoomForNumber(marks, geometry).map(({ index, number }) => (
        <MarkNumber key={index} x={x(index)} number={number} />
      ))}
    </G>
  );
}
