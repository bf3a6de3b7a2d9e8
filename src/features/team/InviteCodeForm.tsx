import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { z } from 'zod';
import { INVITE_CODE_LENGTH, joinRequestSchema, type Invitation } from '../../../domain/teams';
import { useSchemaForm } from '../../components/form';
import { Card, Text } from '../../components/ui';
import { useLookUpInvitation } from '../../hooks/teams/useTeamActions';
import { CodeField } from '../account/AccountFields';
import { codeInInviteLink } from '../account/inviteLink';
import { FormScreen } from '../shell/FormScreen';

export type FoundInvite = Invitation & { inviteCode: string };

// Chat apps copy a whole message, so the field takes that too.
const schema = z.object({
  inviteCode: z
    .string()
    .transform((typed) => codeInInviteLink(typed) ?? typed)
    .pipe(joinRequestSchema.shape.inviteCode),
});

interface Props {
  /** The code of an opened link, which is looked up at once. */
  linkedCode?: string;
  onFound: (invite: FoundInvite) => void;
}

export function InviteCodeForm({ linkedCode, onFound }: Props): ReactElement {
  const lookUp = useLookUpInvitation();
  const form = useSchemaForm({
    schema,
    defaultValues: { inviteCode: linkedCode ?? '' },
    onSubmit: async ({ inviteCode }) =>
      onFound({ ...(await lookUp.mutateAsync(inviteCode)), inviteCode }),
  });

  const submit = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (linkedCode) submit();
  }, [linkedCode]);

  return (
    <FormScreen title="Join a team" form={form} submitLabel="Find team">
      <Text color="soft">The team’s owner can share its invite from their Team tab.</Text>
      <Card>
        <CodeField
          form={form}
          name="inviteCode"
          label="Invite code"
          hint={`Type its ${INVITE_CODE_LENGTH} characters, or paste the whole invite.`}
          autoComplete="off"
          autoFocus={!linkedCode}
        />
      </Card>
    </FormScreen>
  );
}
