import type { ReactElement } from 'react';
import { ConfirmButton, Row, RowGroup } from '../../components/ui';
import { useUser } from '../../hooks/account/useAccount';
import { useDeleteAccount } from '../../hooks/account/useAccountActions';

export function AccountDeletion(): ReactElement {
  const { displayName, email } = useUser();
  const deleting = useDeleteAccount();
  return (
    <>
      <RowGroup>
        <Row
          icon="trash-outline"
          iconColor="loss"
          title="What goes"
          subtitle="Your sign-in, your place in every team, your settings, favourites and saved views, and anything that this phone hasn’t sent yet."
        />
        <Row
          icon="people-outline"
          title="What stays"
          subtitle={`Your notes and setups stay with the team, under the name ${displayName}. The team also keeps the sessions and files that you added.`}
        />
      </RowGroup>
      <ConfirmButton
        label="Delete my account"
        title="Delete your account?"
        message={`The account for ${email} can’t be brought back.`}
        confirmLabel="Delete for good"
        onConfirm={deleting.mutateAsync}
      />
    </>
  );
}
