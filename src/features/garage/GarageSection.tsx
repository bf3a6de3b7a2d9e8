import type { ReactElement } from 'react';
import type { TeamKind } from '../../../domain/records/kinds';
import { CappedRows, Section } from '../../components/ui';
import { useMayWrite } from '../../hooks/teams/useTeam';

interface Props<Item> {
  title: string;
  kind: TeamKind;
  add: { label: string; onPress: () => void };
  empty: ReactElement;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

export function GarageSection<Item>({
  title,
  kind,
  add,
  empty,
  ...rows
}: Props<Item>): ReactElement {
  const mayWrite = useMayWrite(kind);
  return (
    <Section title={title} action={mayWrite ? add : undefined}>
      {rows.items.length === 0 ? empty : <CappedRows {...rows} />}
    </Section>
  );
}
