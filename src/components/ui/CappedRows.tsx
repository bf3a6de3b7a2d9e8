import { Fragment, useState, type ReactElement } from 'react';
import { Button } from './Button';
import { RowGroup } from './RowGroup';

const ROWS_PER_PRESS = 20;

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  shownAtFirst?: number;
}

/** The first rows of a list that grows with the season, and a button for more. */
export function CappedRows<Item>({
  items,
  keyOf,
  renderRow,
  shownAtFirst = 10,
}: Props<Item>): ReactElement {
  const [shown, setShown] = useState(shownAtFirst);
  const more = Math.min(items.length - shown, ROWS_PER_PRESS);
  return (
    <RowGroup>
      {items.slice(0, shown).map((item) => (
        <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>
      ))}
      {more > 0 && (
        <Button
          variant="plain"
          label={`Show ${more} more`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </RowGroup>
  );
}
