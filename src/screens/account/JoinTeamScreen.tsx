import { useEffect, useState, type ReactElement } from 'react';
import { forgetPendingInvite } from '../../features/account/usePendingInvite';
import { InviteCodeForm, type FoundInvite } from '../../features/team/InviteCodeForm';
import { JoinForm } from '../../features/team/JoinForm';
import type { ScreenProps } from '../../navigation/routes';

export function JoinTeamScreen({ route, navigation }: ScreenProps<'JoinTeam'>): ReactElement {
  const { inviteCode } = route.params;
  useEffect(() => navigation.addListener('beforeRemove', forgetPendingInvite), [navigation]);
  // The key starts the steps again when another link is opened on top of this one.
  return <JoinSteps key={inviteCode} linkedCode={inviteCode} />;
}

function JoinSteps({ linkedCode }: { linkedCode?: string }): ReactElement {
  const [invite, setInvite] = useState<FoundInvite | null>(null);
  if (invite) return <JoinForm {...invite} />;
  return <InviteCodeForm linkedCode={linkedCode} onFound={setInvite} />;
}
