import { AnalysisScreen } from '../../screens/analysis/AnalysisScreen';
import { RecordingMapScreen } from '../../screens/analysis/RecordingMapScreen';
import { ViewEditorScreen } from '../../screens/analysis/ViewEditorScreen';
import { Stack } from '../stack';

export const analysisScreens = (
  // Since iOS 26 a swipe anywhere goes back, which would take the drags of charts and maps.
  <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <Stack.Screen name="Analysis" component={AnalysisScreen} />
    <Stack.Screen name="RecordingMap" component={RecordingMapScreen} />
    <Stack.Screen name="ViewEditor" component={ViewEditorScreen} />
  </Stack.Group>
);
