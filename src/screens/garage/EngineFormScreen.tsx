import type { ReactElement } from 'react';
import { EngineForm } from '../../features/garage/EngineForm';
import { RecordScreen } from '../../features/shell/RecordScreen';
import { useEngine } from '../../hooks/garage/useGarage';
import type { ScreenProps } from '../../navigation/routes';

export function EngineFormScreen({ route }: ScreenProps<'EngineForm'>): ReactElement {
  const { engineId = null } = route.params;
  const query = useEngine(engineId);

  if (engineId === null) return <EngineForm />;
  return (
    <RecordScreen subject="Engine" query={query}>
      {(log) => <EngineForm log={log} />}
    </RecordScreen>
  );
}
