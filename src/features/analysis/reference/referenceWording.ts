import { isSameDay } from 'date-fns/isSameDay';
import type { Session } from '../../../../domain/records/session';
import type { Option } from '../../../components/ui';
import {
  formatClock,
  formatDay,
  formatDayAndClock,
  formatLapTime,
  joinFacts,
} from '../../../helpers/format';
import type { ReferenceOffer, SessionOffer } from '../../../services/analysis/referenceOffers';
import type { DrivenLap, ReferenceChoice } from '../../../services/analysis/selection';

/** Whose lap it is and when it was driven, as far as that differs from the session on show. */
export function originOf({ session, driverName }: DrivenLap, shown: Session): string {
  return joinFacts(
    session.driverId !== shown.driverId && driverName,
    session.id !== shown.id && formatDayAndClock(session.startedAt),
  );
}

/** The one fact that best tells the lap's session from the one on show. */
export function shortOriginOf({ session, driverName }: DrivenLap, shown: Session): string {
  if (session.id === shown.id) return '';
  if (session.driverId !== shown.driverId) return driverName;
  const { startedAt } = session;
  return isSameDay(startedAt, shown.startedAt) ? formatClock(startedAt) : formatDay(startedAt);
}

export function isSameChoice(a: ReferenceChoice, b: ReferenceChoice): boolean {
  if (a.kind === 'lap') return b.kind === 'lap' && a.lapId === b.lapId;
  return b.kind === 'driversBest' && a.sameSurface === b.sameSurface;
}

export function lapOption(driven: DrivenLap, shown: Session): Option<ReferenceChoice> {
  const { lap, isValid } = driven;
  return {
    value: { kind: 'lap', lapId: lap.id },
    label: `Lap ${lap.number}`,
    detail: joinFacts(formatLapTime(lap.timeMs), !isValid && 'Invalid', originOf(driven, shown)),
  };
}

export function offerOption(offer: ReferenceOffer, shown: Session): Option<ReferenceChoice> {
  const { choice, lap } = offer;
  if (choice.kind === 'lap') return lapOption(offer, shown);
  return {
    value: choice,
    label: choice.sameSurface ? 'Best in the same conditions' : 'Driver’s best here',
    detail: joinFacts(
      formatLapTime(lap.timeMs),
      `Lap ${lap.number}`,
      originOf(offer, shown) || 'This session',
    ),
  };
}

export function sessionOption({
  session,
  driverName,
  surface,
  bestMs,
}: SessionOffer): Option<Session> {
  return {
    value: session,
    label: joinFacts(driverName, formatDayAndClock(session.startedAt)),
    detail: joinFacts(
      bestMs === null ? 'No valid lap' : `Best ${formatLapTime(bestMs)}`,
      surface && `${surface} track`,
    ),
  };
}
