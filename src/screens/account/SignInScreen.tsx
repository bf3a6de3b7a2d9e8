import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Brand } from '../../features/account/Brand';
import { SignInForm } from '../../features/account/SignInForm';
import { SignInReasons } from '../../features/account/SignInReasons';
import { NavyScreen } from '../../features/shell/NavyScreen';

export function SignInScreen(): ReactElement {
  return (
    <NavyScreen header={<Brand />}>
      <SignInReasons />
      <SignInForm />
      <SafeAreaView edges={['bottom']} />
    </NavyScreen>
  );
}
