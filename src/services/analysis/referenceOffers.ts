import { sort } from 'd3-array';
import { isSameDay } from 'date-fns/isSameDay';
import type { Conditions, Session } from '../../../domain/records/session';
import { layoutOfSession, sessionsOnLayout } from '../circuits/layouts';
import type { Records } from '../records/records';
import { comparableLaps, referenceCandidates } from '../sessions/referenceLap';
import {
  chosenLap,
  drivenLap,
  driverNameOf,
  type DrivenLap,
  type ReferenceChoice,
  type Selection,
} from './selection';

export interface ReferenceOffer extends DrivenLap {
  choice: ReferenceChoice;
}

export interface SessionOffer {
  session: Session;
  driverName: string;
  surface: Conditions['surface'];
  /** Null without a valid lap. */
  bestMs: number | null;
}

/** The likely references: the driver's bests, the selected laps and the lap now in use. */
export function referenceOffers(records: Records, { laps, choice }: Selection): ReferenceOffer[] {
  const lapIds = laps
    .filter(({ lap, session }) => comparableLaps(records, session).some(({ id }) => id === lap.id))
    .map(({ lap }) => lap.id);
  if (choice.kind === 'lap' && !lapIds.includes(choice.lapId)) lapIds.push(choice.lapId);

  const choices: ReferenceChoice[] = [
    { kind: 'driversBest', sameSurface: false },
    { kind: 'driversBest', sameSurface: true },
    ...lapIds.map((lapId): ReferenceChoice => ({ kind: 'lap', lapId })),
  ];
  return choices.flatMap((offered) => {
    const lap = chosenLap(records, laps[0].session, offered);
    return lap ? { ...lap, choice: offered } : [];
  });
}

/** The team's sessions on this one's layout: that day's, then the rest, each fastest first. */
export function sessionOffers(records: Records, own: Session): SessionOffer[] {
  const layout = layoutOfSession(records, own);
  if (!layout) return [];

  const bestsMs = new Map(
    referenceCandidates(records, own).map(({ session, lap }) => [session, lap.timeMs]),
  );
  const fastestFirst = new Set([...bestsMs.keys(), ...sessionsOnLayout(records, layout)]);
  const sessions = sort(fastestFirst, ({ startedAt }) => !isSameDay(startedAt, own.startedAt));
  return sessions.map((session) => ({
    session,
    driverName: driverNameOf(records, session),
    surface: records.get('conditions', session.id)?.surface ?? null,
    bestMs: bestsMs.get(session) ?? null,
  }));
}

export function lapOffers(records: Records, session: Session): DrivenLap[] {
  return comparableLaps(records, session).flatMap(({ id }) => drivenLap(records, id) ?? []);
}
