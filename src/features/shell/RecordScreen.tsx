import type { ReactElement } from 'react';
import { Prompt, QueryView, type QueryState } from '../../components/ui';
import { Screen } from './Screen';

interface Props<Data> {
  /** What the screen is about, such as "Session". It is the title until the record is there. */
  subject: string;
  /** Its data is null when there is no such record. */
  query: QueryState<Data | null>;
  children: (data: Data) => ReactElement;
}

/** Shows one record's screen, or says that the record is gone: a team-mate can delete it any time. */
export function RecordScreen<Data>({ subject, query, children }: Props<Data>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <Screen title={subject}>
      <QueryView query={query} wholePage>
        {() => (
          <Prompt icon="trash-outline" title={`This ${subject.toLowerCase()} has been deleted`} />
        )}
      </QueryView>
    </Screen>
  );
}
