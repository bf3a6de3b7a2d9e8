import { renderHook, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { DataProvider } from '../src/hooks/core/DataProvider';
import { useCurrentTeam } from '../src/hooks/teams/useTeam';

/** Like a screen that is still on its way out, it stays mounted once there has been a team. */
function OnceInTeam({ children }) {
  const [hasHadTeam, setHasHadTeam] = useState(false);
  if (useCurrentTeam() && !hasHadTeam) setHasHadTeam(true);
  return hasHadTeam ? children : null;
}

/** Launches the app's data layer on a member's phone, and runs the hook inside their team. */
export async function renderData(member, useHook) {
  await member.account.close();
  const wrapper = ({ children }) => (
    <DataProvider services={member.phone.services}>
      <OnceInTeam>{children}</OnceInTeam>
    </DataProvider>
  );
  const rendered = renderHook(useHook, { wrapper });
  await eventually(() => expect(rendered.result.current).not.toBeNull());
  return rendered;
}

export const eventually = (expectation) => waitFor(expectation, { timeout: 20_000 });
