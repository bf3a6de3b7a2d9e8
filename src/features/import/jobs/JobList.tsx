import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui';
import type { ImportJob } from '../../../services/imports/importJob';
import { JobCard } from './JobCard';

const MORE_AT_A_TIME = 20;

interface Props {
  jobs: ImportJob[];
  /** How many show at first. A new team may import all that its logger holds. */
  firstCount?: number;
}

export function JobList({ jobs, firstCount = MORE_AT_A_TIME }: Props): ReactElement {
  const [count, setCount] = useState(firstCount);
  return (
    <>
      {jobs.slice(0, count).map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
      {jobs.length > count && (
        <Button
          variant="plain"
          label={`Show more imports (${jobs.length - count})`}
          onPress={() => setCount(count + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}
