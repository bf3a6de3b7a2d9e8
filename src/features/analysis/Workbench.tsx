import { useState, type ReactElement, type ReactNode } from 'react';
import type { Analysis } from '../../services/analysis/analyseLaps';
import { channelsOf } from '../charts/channelNames';
import { ViewPicker } from '../views/ViewPicker';
import { CornerTable } from './corners/CornerTable';
import { LapCharts } from './LapCharts';
import { LapMap, type MapOptions } from './lapMap/LapMap';
import { LapStrip } from './LapStrip';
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
      laps={
        <>
          <LapStrip bench={bench} picker={referencePicker} />
          {notices}
        </>
      }
      viewPicker={<ViewPicker channels={channelsOf(bench.traces)} />}
      charts={<LapCharts bench={bench} />}
      map={<LapMap bench={bench} options={mapOptions} onChange={setMapOptions} />}
      corners={<CornerTable bench={bench} />}
      replay={<LapReplay bench={bench} />}
      zoom={<ZoomBar bench={bench} />}
    />
  );
}
