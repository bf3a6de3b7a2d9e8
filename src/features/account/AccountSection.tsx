import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Row, RowGroup, Section } from '../../components/ui';
import { useUser } from '../../hooks/account/useAccount';
import { Avatar } from './Avatar';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { displayName, email } = useUser();
  const [signingOut, setSigningOut] = useState(false);
  return (
    <Section title="Account">
      <RowGroup>
        <Row leading={<Avatar name={displayName} />} title={displayName} subtitle={email} />
        <Row
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row icon="log-out-outline" title="Sign out" onPress={() => setSigningOut(true)} />
        <Row
          icon="trash-outline"
          iconColor="loss"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Section>
  );
}
