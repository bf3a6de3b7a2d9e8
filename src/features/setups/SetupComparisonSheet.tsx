import type { ReactElement } from 'react';
import { Fact, Notice, QueryView, RowGroup, Section, Sheet, Text } from '../../components/ui';
import { useSessionSetups, useSetupTerms, type SessionSetup } from '../../hooks/garage/useSetups';
import { DifferenceTable } from './DifferenceTable';
import { columnsBySession, compareSetups, type Column } from './setupComparison';
import { versionName } from './setupWording';

interface Props {
  /** Up to five. The others are held against the first. */
  columns: readonly Column[];
  onClose: () => void;
}

export function SetupComparisonSheet({ columns, onClose }: Props): ReactElement {
  const shown = columnsBySession(columns);
  const query = useSessionSetups(shown.map(({ sessionId }) => sessionId));
  return (
    <Sheet title="Setup comparison" onClose={onClose}>
      <QueryView query={query}>
        {(sessions) => <Compared titles={shown.map(({ title }) => title)} sessions={sessions} />}
      </QueryView>
    </Sheet>
  );
}

function Compared({
  titles,
  sessions,
}: {
  titles: string[];
  sessions: SessionSetup[];
}): ReactElement {
  const { different, same } = compareSetups(sessions, useSetupTerms());
  const columns = sessions.map(({ setup }, index) => ({
    title: titles[index],
    version: setup ? versionName(setup) : 'No setup',
  }));

  if (different.length + same.length === 0) {
    return <Notice message="No settings or conditions are recorded for these laps." />;
  }
  return (
    <>
      <Text variant="label" color="soft">
        {different.length > 0
          ? 'A boxed value differs from the first column.'
          : 'Nothing differs in the setup or the conditions.'}
      </Text>
      <DifferenceTable columns={columns} rows={different} />
      {same.length > 0 && (
        <Section title="The same for all">
          <RowGroup>
            {same.map((fact) => (
              <Fact key={fact.label} {...fact} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
