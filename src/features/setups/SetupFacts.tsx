import type { ReactElement } from 'react';
import type { Setup } from '../../../domain/records/setup';
import { Fact, NotesFact, Notice, RowGroup } from '../../components/ui';
import { useSetupTerms } from '../../hooks/garage/useSetups';
import { setupFacts } from './setupWording';

/** A card with every setting that this version has. */
export function SetupFacts({ setup }: { setup: Setup }): ReactElement {
  const facts = setupFacts(setup, useSetupTerms());
  if (facts.length === 0) return <Notice message="No settings are recorded in this version." />;

  return (
    <RowGroup>
      {facts.map(({ field, text }) =>
        field.control === 'notes' ? (
          <NotesFact key={field.name} notes={text} />
        ) : (
          <Fact key={field.name} label={field.label} value={text} />
        ),
      )}
    </RowGroup>
  );
}
