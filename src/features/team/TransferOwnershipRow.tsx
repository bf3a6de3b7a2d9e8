import { useState, type ReactElement } from 'react';
import type { Member, Team } from '../../../domain/teams';
import { ChoiceSheet, Confirmation, Row, Text } from '../../components/ui';
import { useTransferOwnership } from '../../hooks/teams/useTeamActions';
import { ROLE_NAMES } from './teamWording';

export function TransferOwnershipRow({ team }: { team: Team }): ReactElement {
  const transferring = useTransferOwnership(team.id);
  const [picking, setPicking] = useState(false);
  const [successor, setSuccessor] = useState<Member | null>(null);
  const options = team.members
    .filter(({ role }) => role !== 'owner')
    .map((member) => ({
      value: member,
      label: member.displayName,
      detail: ROLE_NAMES[member.role],
    }));

  return (
    <>
      <Row icon="ribbon-outline" title="Transfer ownership" onPress={() => setPicking(true)} />
      {picking && (
        <ChoiceSheet<Member>
          title="Choose the new owner"
          options={options}
          value={undefined}
          onChoose={setSuccessor}
          onClose={() => setPicking(false)}
          footer={
            options.length === 0 && (
              <Text color="soft">
                You’re the only member. Share the invite on the Team tab first.
              </Text>
            )
          }
        />
      )}
      {successor && (
        <Confirmation
          title={`Make ${successor.displayName} the owner?`}
          message="You stay in the team as a mechanic. Only the new owner can give the team back."
          confirmLabel="Transfer ownership"
          onConfirm={() => transferring.mutateAsync(successor.userId)}
          onClose={() => setSuccessor(null)}
        />
      )}
    </>
  );
}
