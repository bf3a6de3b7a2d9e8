import type { Role } from '../../domain/roles';
import type { Visitor } from '../preview/visitor';

/** A tour starts at Sign in, on a server that holds only the demo team. */
export interface TourTools {
  user: Visitor;
  /** Signs in as the demo team's member with this role, and ends on Home. */
  signInAs(role: Role): Promise<void>;
  /** Saves a picture of the screen. `whole` makes the window tall enough for all that scrolls. */
  shoot(name: string, options?: { whole?: boolean }): Promise<void>;
}

export type Tour = (tools: TourTools) => Promise<void>;
