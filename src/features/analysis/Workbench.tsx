import { useState, type ReactElement, type ReactNode } from 'react';
import type { Analysis } from '../../services/analysis/analyseLaps';
import type { ReferenceChoice, Selection } from '../../services/analysis/selection';
import { channelsOf } from '../charts/channelNames';
import { ViewPicker } from '../views/ViewPicker';
import { CornerTable } from './corners/CornerTable';
import { LapCharts } from './LapCharts';
import { LapMap, type MapOptions } from './lapMap/LapMap';
import { LapStrip } from './LapStrip';
import { LapReplay } from './replay/LapReplay';
import { useWorkbench } from './useWorkbench';
import { WorkbenchLayout } from './WorkbenchLayout';
import { ZoomBar } from './ZoomBar';

const FIRST_MAP_OPTIONS: MapOptions = { colouring: 'time', isFollowing: false, isEnlarged: false };

interface Props {
  analysis: Analysis;
  selection: Selection;
  firstCorner?: number;
  onChooseReference: (choice: ReferenceChoice) => void;
  notices: ReactNode;
}

export function Workbench({
  analysis,
  selection,
  firstCorner,
  onChooseReference,
  notices,
}: Props): ReactElement {
  const bench = useWorkbench(analysis, firstCorner);
  const [mapOptions, setMapOptions] = useState(FIRST_MAP_OPTIONS);

  return (
    <WorkbenchLayout
      isMapEnlarged={mapOptions.isEnlarged}
      laps={
        <>
          <LapStrip bench={bench} selection={selection} onChooseReference={onChooseReference} />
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
