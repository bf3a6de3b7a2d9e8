import type { IconName } from '../../components/ui';
import type { ExportKind } from '../../services/export/exportSession';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';

interface ExportOffer {
  kind: ExportKind;
  icon: IconName;
  title: string;
  subtitle: string;
}

const LAP_TABLE: ExportOffer = {
  kind: 'lapTable',
  icon: 'list-outline',
  title: 'Lap table',
  subtitle: 'Times and notes, as CSV',
};

const SAMPLES: ExportOffer = {
  kind: 'samples',
  icon: 'pulse-outline',
  title: 'Samples',
  subtitle: 'GPS and sensors, as CSV',
};

/** The exports that would have something in them. */
export function exportOffers({ session, laps }: SessionDetail): ExportOffer[] {
  return [
    ...(laps.length > 0 ? [LAP_TABLE] : []),
    ...(laps.some(({ lap }) => lap.sampleKey !== null) ? [SAMPLES] : []),
    {
      kind: 'original',
      icon: 'document-outline',
      title: 'Original file',
      subtitle: session.fileName,
    },
  ];
}
