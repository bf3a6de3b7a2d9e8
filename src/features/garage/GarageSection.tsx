import type { ReactElement } from 'react';
import type { TeamKind } from '../../../domain/records/kinds';
import { CappedRows, Notice, Section } from '../../components/ui';
import { useMayWrite } from '../../hooks/teams/useTeam';

interface Props<Item> {
  title: string;
  kind: TeamKind;
  add: { label: string; onPress: () => void };
  whenEmpty: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

export function GarageSection<Item>({
  title,
  kind,
  add,
  whenEmpty,
  ...rows
}: Props<Item>): ReactElement {
  const mayWrite = useMayWrite(kind);
  return (
    <Section title={title} action={mayWrite ? add : undefined}>
      {rows.items.length === 0 ? <Notice message={whenEmpty} /> : <CappedRows {...rows} />}
    </Section>
  );
}
