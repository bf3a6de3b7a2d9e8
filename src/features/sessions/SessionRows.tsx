import type { ReactElement } from 'react';
import type { Session } from '../../../domain/records/session';
import { CappedRows, EmptyRow } from '../../components/ui';
import type { RowContext } from './rowWording';
import { SessionRow } from './SessionRow';

interface Props {
  sessions: readonly Session[];
  under?: RowContext;
  shownAtFirst?: number;
  /** Says how a session gets here. */
  whenEmpty?: string;
}

export function SessionRows({ sessions, under, shownAtFirst, whenEmpty }: Props): ReactElement {
  if (sessions.length === 0) {
    return <EmptyRow icon="stopwatch-outline" title="No sessions yet" subtitle={whenEmpty} />;
  }
  return (
    <CappedRows
      items={sessions}
      keyOf={({ id }) => id}
      shownAtFirst={shownAtFirst}
      renderRow={({ id }) => <SessionRow sessionId={id} under={under} />}
    />
  );
}
