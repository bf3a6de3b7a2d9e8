import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingInvite } from './usePendingInvite';

/** Takes a signed-in user to the team that an invite link offers. */
export function InviteLinks(): null {
  const navigation = useNavigation();
  const invite = usePendingInvite();
  useEffect(() => {
    if (invite) navigation.navigate('JoinTeam', invite);
  }, [invite, navigation]);
  return null;
}
