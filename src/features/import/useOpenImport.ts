import { useNavigation } from '@react-navigation/native';
import { useLoggers } from '../../hooks/loggers/useLoggers';

/** Connects straight to a team's only logger. Otherwise there is one to choose or add, or files. */
export function useOpenImport(): () => void {
  const navigation = useNavigation();
  const entries = useLoggers().data ?? [];
  return () => {
    if (entries.length === 1) navigation.navigate('Import', { loggerId: entries[0].logger.id });
    else navigation.navigate('Loggers');
  };
}
