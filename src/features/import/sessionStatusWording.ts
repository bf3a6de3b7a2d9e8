import type { Tone } from '../../components/ui';
import type { Delivery } from '../../hooks/imports/useSessionDelivery';

export interface StatusWording {
  label: string;
  tone: Tone;
  /** What it waits for. Null when there is nothing to add to the label. */
  message: string | null;
}

export function sessionStatusWording(delivery: Delivery): StatusWording {
  const { isLocalCopy, isPending, uploadedFraction, isOffline } = delivery;
  if (isLocalCopy) {
    const message =
      'A team-mate handed this run over. The team gets it once their phone is online.';
    return { label: 'Handed over', tone: 'soft', message };
  }
  if (!isPending) return { label: 'Ready', tone: 'gain', message: null };
  if (uploadedFraction === null) return { label: 'Pending', tone: 'warning', message: null };
  if (isOffline) {
    const message =
      'The run is stored and ready to study. The team gets it once this phone is online.';
    return { label: 'Waiting for internet', tone: 'warning', message };
  }
  const message = 'You can study the run while it goes to the team.';
  return { label: 'Uploading', tone: 'accent', message };
}
