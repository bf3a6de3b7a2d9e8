import type { ReactElement } from 'react';
import { Card } from './Card';
import { Row, type RowProps } from './Row';

/** Stands in for a section's rows while it has none. An empty page has a Prompt. */
export function EmptyRow(row: RowProps): ReactElement {
  return (
    <Card flush>
      <Row iconColor="soft" {...row} />
    </Card>
  );
}
