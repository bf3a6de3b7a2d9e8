import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Takes the place of a form whose subject is gone, and closes it and the pages that led to it. */
export function BackToTabs(): null {
  const navigation = useNavigation();
  useEffect(() => navigation.dispatch(StackActions.popToTop()), [navigation]);
  return null;
}
