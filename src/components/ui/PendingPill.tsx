import type { ReactElement } from 'react';
import { Pill } from './Pill';

/** Marks a record that the server has yet to confirm. */
export function PendingPill(): ReactElement {
  return <Pill label="Pending" tone="warning" />;
}
