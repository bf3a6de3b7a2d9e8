import { useState, type ReactElement } from 'react';
import type { LoggerKind } from '../../../domain/records/logger';
import { JoinStep } from '../../features/loggers/JoinStep';
import { KindStep } from '../../features/loggers/KindStep';
import { NameStep } from '../../features/loggers/NameStep';
import type { FoundLogger } from '../../services/imports/savedLoggers';

export function LoggerSetupScreen(): ReactElement {
  const [kind, setKind] = useState<LoggerKind | null>(null);
  const [found, setFound] = useState<FoundLogger | null>(null);

  if (kind === null) return <KindStep onChoose={setKind} />;
  if (found === null)
    return <JoinStep kind={kind} onFound={setFound} onBack={() => setKind(null)} />;
  return <NameStep found={found} />;
}
