import { useState, type ReactElement } from 'react';
import { Confirmation, Row, RowGroup, Section, Text } from '../../components/ui';
import { useTeam } from '../../hooks/teams/useTeam';
import { useReplaceInviteCode } from '../../hooks/teams/useTeamActions';
import { InviteCode } from './InviteCode';
import { InviteRolesSheet } from './InviteRolesSheet';
import { roleChoices } from './teamWording';

export function Invite(): ReactElement {
  const { name, inviteCode, inviteRoles } = useTeam();
  const replacing = useReplaceInviteCode();
  const [sheet, setSheet] = useState<'roles' | 'replace' | null>(null);
  const close = (): void => setSheet(null);

  if (inviteCode === null) {
    return (
      <Text variant="label" color="soft">
        To bring someone in, ask the owner for the invite code.
      </Text>
    );
  }
  return (
    <Section title="Invite">
      <RowGroup>
        <InviteCode teamName={name} inviteCode={inviteCode} />
        <Row
          icon="options-outline"
          title="Roles on offer"
          subtitle={`Join as ${roleChoices(inviteRoles)}`}
          onPress={() => setSheet('roles')}
        />
        <Row icon="refresh" title="Replace code" onPress={() => setSheet('replace')} />
      </RowGroup>
      {sheet === 'roles' && <InviteRolesSheet onClose={close} />}
      {sheet === 'replace' && (
        <Confirmation
          title="Replace the invite code?"
          message="The code and links that you have shared stop working. Everyone who has joined stays in the team."
          confirmLabel="Replace code"
          onConfirm={replacing.mutateAsync}
          onClose={close}
        />
      )}
    </Section>
  );
}
