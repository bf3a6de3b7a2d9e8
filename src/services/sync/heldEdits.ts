import type { Write } from '../../../domain/sync';
import { keyOf, recordsNamedBy } from '../records/keys';
import type { QueuedEdit } from '../records/queuedEdit';

/** Edits that can't be sent yet, and which of the later ones may not overtake them. */
export class HeldEdits {
  private readonly written = new Set<string>();
  private readonly created = new Set<string>();
  private readonly needed = new Set<string>();
  private reassignsSession = false;

  add({ writes }: QueuedEdit): void {
    for (const write of writes) {
      this.written.add(keyOf(write));
      if (write.action === 'create') this.created.add(keyOf(write));
      if (write.action === 'update' && write.kind === 'session') this.reassignsSession = true;
      for (const named of recordsNamedBy(write)) this.needed.add(keyOf(named));
    }
  }

  holdsUp({ writes }: QueuedEdit): boolean {
    return writes.some((write) => this.written.has(keyOf(write)) || this.dependsOnHeld(write));
  }

  private dependsOnHeld(write: Write): boolean {
    if (write.action !== 'remove')
      return recordsNamedBy(write).some((named) => this.created.has(keyOf(named)));
    // Deleting a driver or kart too early would take along a session that was moved away from it.
    const takesSessions = write.kind === 'driver' || write.kind === 'vehicle';
    return this.needed.has(keyOf(write)) || (takesSessions && this.reassignsSession);
  }
}
