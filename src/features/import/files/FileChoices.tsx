import { useState, type ReactElement } from 'react';
import { Button, RowGroup, Section } from '../../../components/ui';
import { FileRow } from './FileRow';
import type { FileSelection } from './useFileSelection';

/** A logger holds hundreds of runs, and the form under them has to stay within reach. */
const SHOWN_AT_FIRST = 4;
const MORE_AT_A_TIME = 25;

interface Props<Item> {
  title: string;
  selection: FileSelection<Item>;
}

export function FileChoices<Item>({ title, selection }: Props<Item>): ReactElement | null {
  const { offered, selected, select } = selection;
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  if (offered.length === 0) return null;

  // Nothing is imported that the user hasn't seen.
  const lastToShow = offered.findLastIndex(
    (file) => selected.includes(file) || (file.isSelectable && file.comesSelected),
  );
  const shown = offered.slice(0, Math.max(count, lastToShow + 1));
  const selectable = shown.filter(({ isSelectable }) => isSelectable);
  const isAll = selected.length === selectable.length;
  const selectAll = {
    label: isAll ? 'Select none' : 'Select all',
    onPress: () => select(selectable, !isAll),
  };

  return (
    <Section title={title} action={selectable.length > 2 ? selectAll : undefined}>
      <RowGroup>
        {shown.map((file) => (
          <FileRow
            key={file.key}
            file={file}
            isSelected={selected.includes(file)}
            onPress={() => select([file], !selected.includes(file))}
          />
        ))}
        {offered.length > shown.length && (
          <Button
            variant="plain"
            label={`Show older files (${offered.length - shown.length})`}
            onPress={() => setCount(shown.length + MORE_AT_A_TIME)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
