import type { ReactElement } from 'react';
import type { Session } from '../../../domain/records/session';
import { CappedRows, Notice, Section } from '../../components/ui';
import { SessionRow } from '../sessions/SessionRow';

interface Props {
  sessions: readonly Session[];
  whenEmpty: string;
}

export function SessionRows({ sessions, whenEmpty }: Props): ReactElement {
  return (
    <Section title="Sessions">
      {sessions.length === 0 ? (
        <Notice message={whenEmpty} />
      ) : (
        <CappedRows
          items={sessions}
          keyOf={({ id }) => id}
          renderRow={({ id }) => <SessionRow sessionId={id} />}
        />
      )}
    </Section>
  );
}
