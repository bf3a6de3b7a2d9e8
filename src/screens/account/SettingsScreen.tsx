import type { ReactElement } from 'react';
import { AccountSection } from '../../features/account/AccountSection';
import { About } from '../../features/settings/About';
import { PreferenceChoices } from '../../features/settings/PreferenceChoices';
import { Screen } from '../../features/shell/Screen';
import { SyncedBody } from '../../features/shell/SyncedBody';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <SyncedBody>
        <PreferenceChoices />
        <AccountSection />
        <About />
      </SyncedBody>
    </Screen>
  );
}
