import { StackActions, useNavigation } from '@react-navigation/native';

/** For entering the team that is already current. Any other team opens on Home by itself. */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
}
