import type { ReactElement } from 'react';
import { Section } from '../../components/ui';
import { useUnsavedJobs } from '../../hooks/imports/useImportJobs';
import { JobList } from './jobs/JobList';

/** The runs on this phone that are no session yet. Nothing when there are none. */
export function UnfinishedImports(): ReactElement | null {
  const jobs = useUnsavedJobs();
  if (jobs.length === 0) return null;
  return (
    <Section title="Unfinished imports">
      <JobList jobs={jobs} firstCount={2} />
    </Section>
  );
}
