import { AnalysisScreen } from '../../screens/analysis/AnalysisScreen';
import { RecordingMapScreen } from '../../screens/analysis/RecordingMapScreen';
import { Stack } from '../stack';

export const analysisScreens = (
  <Stack.Group>
    <Stack.Screen name="Analysis" component={AnalysisScreen} />
    <Stack.Screen name="RecordingMap" component={RecordingMapScreen} />
  </Stack.Group>
);
