import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Segments, type Option } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { size, space } from '../../theme/tokens';
import { Pane } from './Pane';
import { Strip } from './Strip';

/** Holds the map's three buttons and its legend. */
const LEAST_MAP_HEIGHT = 172;

/** How much of the window's height the map takes on a phone. */
const UPRIGHT_MAP_SHARE = 0.27;
const SIDEWAYS_MAP_SHARE = 0.55;

/** In a lower window the laps and the map scroll away, or they would leave no room for the rest. */
const LEAST_HEIGHT_TO_PIN = 700;

const TABS: Option<'charts' | 'corners'>[] = [
  { value: 'charts', label: 'Charts' },
  { value: 'corners', label: 'Corners' },
];

type Parts = Record<
  'laps' | 'notices' | 'viewPicker' | 'charts' | 'map' | 'cornersHeading' | 'corners',
  ReactNode
>;

interface Props extends Parts {
  isMapEnlarged: boolean;
  replay: ReactNode;
  zoom: ReactNode;
}

/** Arranges Analysis for the window. The replay and zoom controls never scroll out of reach. */
export function WorkbenchLayout({ isMapEnlarged, replay, zoom, ...parts }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isWide = width >= size.tabletWidth || width > height;
  const Body = isWide ? SideBySide : Stacked;

  return (
    <>
      <View style={styles.body}>
        {isMapEnlarged ? <View style={styles.enlarged}>{parts.map}</View> : <Body {...parts} />}
      </View>
      <View
        style={[styles.controls, isWide && styles.controlsInRow, { borderColor: colors.hairline }]}
      >
        <View style={isWide && styles.side}>{zoom}</View>
        <View style={isWide && styles.fill}>{replay}</View>
      </View>
    </>
  );
}

function Stacked(parts: Parts): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const [tab, setTab] = useState(TABS[0].value);
  const isMapPinned = height >= LEAST_HEIGHT_TO_PIN * fontScale;
  const mapHeight = Math.max(LEAST_MAP_HEIGHT, height * UPRIGHT_MAP_SHARE);
  const map = <View style={{ height: mapHeight }}>{parts.map}</View>;
  const above = (
    <>
      {!isMapPinned && map}
      <Strip>{parts.laps}</Strip>
      {parts.notices}
      <View style={styles.row}>
        <View style={styles.grows}>
          <Segments role="tab" label="Show" options={TABS} value={tab} onChange={setTab} />
        </View>
        <View style={styles.viewPicker}>{parts.viewPicker}</View>
      </View>
    </>
  );

  return (
    <View style={styles.column}>
      {isMapPinned && map}
      <Pane above={above} heading={tab === 'corners' && parts.cornersHeading}>
        {parts[tab]}
      </Pane>
    </View>
  );
}

function SideBySide(parts: Parts): ReactElement {
  const { laps, notices, viewPicker, charts, map, cornersHeading, corners } = parts;
  const { height } = useWindowDimensions();
  const choices = (
    <>
      <Strip>
        {laps}
        {viewPicker}
      </Strip>
      {notices}
    </>
  );

  if (height < LEAST_HEIGHT_TO_PIN) {
    const sizedMap = <View style={{ height: height * SIDEWAYS_MAP_SHARE }}>{map}</View>;
    return (
      <View style={[styles.fill, styles.row]}>
        <Pane above={choices}>{charts}</Pane>
        <View style={styles.side}>
          <Pane above={sizedMap} heading={cornersHeading} reveals={false}>
            {corners}
          </Pane>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      {choices}
      <View style={[styles.fill, styles.row]}>
        <Pane>{charts}</Pane>
        <View style={styles.side}>
          <View style={styles.fill}>{map}</View>
          <Pane heading={cornersHeading}>{corners}</Pane>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, paddingHorizontal: space.md },
  enlarged: { flex: 1, paddingBottom: space.sm },
  column: { flex: 1, gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  side: { width: '42%', minWidth: 320, gap: space.sm },
  grows: { flexGrow: 1 },
  viewPicker: { flexShrink: 1, maxWidth: '50%' },
  controls: { borderTopWidth: size.hairline, paddingHorizontal: space.md, paddingBottom: space.sm },
  controlsInRow: {
    flexDirection: 'row-reverse',
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.xs,
  },
});
