import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Position } from '../../../domain/records/circuit';
import { toPosition, type Point } from '../../telemetry/geo';
import { CornerPaint } from './CornerPaint';
import { cornerNear, CourseMarks, type Marks } from './CourseMarks';
import { MapFrame } from './MapFrame';
import { areaOf, planeOf, pointsRound } from './projection';
import { Road } from './Road';

interface Props extends Marks {
  label: string;
  height: number;
  zoomable?: boolean;
  /** Any tap that `onTapCorner` doesn't take. */
  onTap?: (position: Position) => void;
  onTapCorner?: (n: number) => void;
}

/** A circuit's course, as wide as its parent. */
export function CourseMap({
  label,
  height,
  zoomable,
  onTap,
  onTapCorner,
  ...marks
}: Props): ReactElement {
  const { loop, corners = [], highlighted = [] } = marks;
  const painted = corners.filter(({ n }) => highlighted.includes(n));
  const points = useMemo(() => pointsRound(loop), [loop]);
  const area = useMemo(() => areaOf(points), [points]);

  function tap(point: Point, dpPerM: number): void {
    const corner = cornerNear(marks, point, dpPerM);
    if (corner && onTapCorner) onTapCorner(corner.n);
    else onTap?.(toPosition(planeOf(loop), point));
  }

  return (
    <View style={{ height }}>
      <MapFrame
        label={label}
        area={area}
        zoomable={zoomable}
        onTap={onTap || onTapCorner ? tap : undefined}
        draw={(canvas) => (
          <>
            <Road canvas={canvas} points={points} color="soft" />
            {painted.length > 0 && <CornerPaint canvas={canvas} loop={loop} corners={painted} />}
            <CourseMarks canvas={canvas} {...marks} />
          </>
        )}
      />
    </View>
  );
}
