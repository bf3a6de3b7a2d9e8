import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, FailureNotice, Text } from '../../components/ui';
import { useShareInvite } from '../../hooks/teams/useShareInvite';
import { space } from '../../theme/tokens';
import { inviteMessage } from './teamWording';

export function InviteCode({
  teamName,
  inviteCode,
}: {
  teamName: string;
  inviteCode: string;
}): ReactElement {
  const sharing = useShareInvite();
  return (
    <View style={styles.block}>
      <View>
        <Text
          variant="display"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-label={`Invite code ${[...inviteCode].join(' ')}`}
          style={[styles.centred, styles.code]}
        >
          {inviteCode}
        </Text>
        <Text variant="label" color="soft" style={styles.centred}>
          Anyone with this code can join and see all of the team’s data.
        </Text>
      </View>
      <FailureNotice error={sharing.error} />
      <Button
        variant="filled"
        icon="share-outline"
        label="Share invite"
        onPress={() => sharing.mutate(inviteMessage(teamName, inviteCode))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.lg, padding: space.lg },
  centred: { textAlign: 'center' },
  code: { letterSpacing: 2, paddingVertical: space.xs },
});
