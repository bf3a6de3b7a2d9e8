import { useState, type ReactElement, type ReactNode } from 'react';
import { Notice } from '../../components/ui';
import type { Analysis } from '../../services/analysis/analyseLaps';
import { channelsOf } from '../charts/channelNames';
import { ViewPicker } from '../views/ViewPicker';
import { CornerTable, CornerTableHeading } from './corners/CornerTable';
import { LapCharts } from './LapCharts';
import { LapMap, type MapOptions } from './lapMap/LapMap';
import { LapCards } from './LapCards';
import type { ReferencePicker } from './reference/ReferenceCard';
import { LapReplay } from './replay/LapReplay';
import { useWorkbench } from './useWorkbench';
import { WorkbenchLayout } from './WorkbenchLayout';
import { ZoomBar } from './ZoomBar';

const FIRST_MAP_OPTIONS: MapOptions = { colouring: 'time', isFollowing: false, isEnlarged: false };

interface Props {
  analysis: Analysis;
  referencePicker: ReferencePicker;
  firstCorner?: number;
  notices: ReactNode;
}

export function Workbench({
  analysis,
  referencePicker,
  firstCorner,
  notices,
}: Props): ReactElement {
  const bench = useWorkbench(analysis, firstCorner);
  const [mapOptions, setMapOptions] = useState(FIRST_MAP_OPTIONS);

  return (
    <WorkbenchLayout
      isMapEnlarged={mapOptions.isEnlarged}
      laps={<LapCards bench={bench} picker={referencePicker} />}
      notices={
        <>
          {notices}
          {analysis.laps.length === 0 && (
            <Notice message="This lap is the reference itself. Tap it to compare with another." />
          )}
        </>
      }
      viewPicker={<ViewPicker channels={channelsOf(bench.traces)} />}
      charts={<LapCharts bench={bench} />}
      map={<LapMap bench={bench} options={mapOptions} onChange={setMapOptions} />}
      cornersHeading={<CornerTableHeading bench={bench} />}
      corners={<CornerTable bench={bench} />}
      replay={<LapReplay bench={bench} />}
      zoom={<ZoomBar bench={bench} />}
    />
  );
}
