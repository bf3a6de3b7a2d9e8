import type { ReactElement } from 'react';
import { versionByline, versionName } from '../../features/setups/setupWording';
import { VersionDetails } from '../../features/setups/VersionDetails';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { Screen } from '../../features/shell/Screen';
import { joinFacts } from '../../helpers/format';
import { useSetupVersion } from '../../hooks/garage/useSetups';
import type { ScreenProps } from '../../navigation/routes';

export function SetupScreen({ route }: ScreenProps<'Setup'>): ReactElement {
  const query = useSetupVersion(route.params.setupId);
  return (
    <RecordScreen subject="Setup" query={query}>
      {({ kart, version }) => (
        <Screen
          title={joinFacts(versionName(version.setup), version.isCurrent && 'Current')}
          subtitle={joinFacts(kart.name, versionByline(version.setup))}
        >
          <VersionDetails {...version} />
        </Screen>
      )}
    </RecordScreen>
  );
}
