import type { ReactElement } from 'react';
import { Confirmation } from '../../../components/ui';
import { useDiscardJob } from '../../../hooks/imports/useImportActions';
import type { ImportJob } from '../../../services/imports/importJob';

interface Props {
  job: ImportJob;
  onClose: () => void;
}

export function DiscardJobSheet({ job, onClose }: Props): ReactElement {
  const discard = useDiscardJob();
  const original = job.source
    ? 'Nothing is erased from the logger.'
    : 'The file that you opened stays where it is.';
  return (
    <Confirmation
      title={`Discard ${job.fileName}?`}
      message={`Kerbline’s copy is deleted, with any notes on it. ${original}`}
      confirmLabel="Discard import"
      onConfirm={() => discard.mutateAsync(job.id)}
      onClose={onClose}
    />
  );
}
