import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import type { Team } from '../../../domain/teams';
import { TextField, useSchemaForm } from '../../components/form';
import { Button, FailureNotice, Row, Sheet, Text } from '../../components/ui';
import { useDeleteTeam } from '../../hooks/teams/useTeamActions';

// Everyone's seasons go at once, so two stray taps must not be enough.
const confirmationSchema = z.object({
  word: z
    .string()
    .trim()
    .regex(/^delete$/i, 'Type the word DELETE'),
});

export function DeleteTeamRow({ team }: { team: Team }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        icon="trash-outline"
        iconColor="loss"
        title="Delete team"
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteTeamSheet team={team} onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteTeamSheet({ team, onClose }: { team: Team; onClose: () => void }): ReactElement {
  const deleting = useDeleteTeam(team.id);
  const form = useSchemaForm({
    schema: confirmationSchema,
    defaultValues: { word: '' },
    onSubmit: () => deleting.mutateAsync(),
  });
  return (
    <Sheet title={`Delete ${team.name}?`} onClose={onClose}>
      <Text color="soft">
        All of its sessions, drivers, karts, setups, service records, notes and files are deleted
        for every member. This can’t be undone.
      </Text>
      <TextField
        form={form}
        name="word"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FailureNotice error={form.failure} onRetry={form.submit} />
      <Button variant="danger" label="Delete team" busy={form.isSubmitting} onPress={form.submit} />
      <Button variant="plain" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
