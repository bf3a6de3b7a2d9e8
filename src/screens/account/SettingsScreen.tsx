import type { ReactElement } from 'react';
import { ScrollBody } from '../../components/ui';
import { AccountSection } from '../../features/account/AccountSection';
import { About } from '../../features/settings/About';
import { PreferenceChoices } from '../../features/settings/PreferenceChoices';
import { Screen } from '../../features/shell/Screen';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';

export function SettingsScreen(): ReactElement {
  const refresh = usePullToRefresh();
  return (
    <Screen title="Settings">
      <ScrollBody refresh={refresh}>
        <PreferenceChoices />
        <AccountSection />
        <About />
      </ScrollBody>
    </Screen>
  );
}
