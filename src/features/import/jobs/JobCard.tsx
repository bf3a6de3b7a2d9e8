import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../components/ui';
import { useJobDetails, useStepProgress } from '../../../hooks/imports/useImportJobs';
import { useSessionDelivery } from '../../../hooks/imports/useSessionDelivery';
import { useMayWrite } from '../../../hooks/teams/useTeam';
import type { ImportJob } from '../../../services/imports/importJob';
import { space } from '../../../theme/tokens';
import { JobMenu } from './JobMenu';
import { JobNextStep } from './JobNextStep';
import { jobFraction, jobStatus, jobSubtitle } from './jobWording';
import { StatusLine } from '../StatusLine';

/** One file on its way. Once it is a session, its row opens that. */
export function JobCard({ job }: { job: ImportJob }): ReactElement {
  const navigation = useNavigation();
  const mayImport = useMayWrite('session');
  const details = useJobDetails(job);
  const { question, sessionId } = details;
  const stepFraction = useStepProgress(job.id);
  const delivery = useSessionDelivery(job.sessionId ?? '');
  const state = { job, question, stepFraction, delivery };

  return (
    <Card flush>
      <Row
        title={job.fileName}
        subtitle={jobSubtitle(job, details)}
        onPress={sessionId ? () => navigation.navigate('Session', { sessionId }) : undefined}
        trailing={
          sessionId && (
            <Text medium color="accent">
              Open
            </Text>
          )
        }
        control={!sessionId && <JobMenu job={job} />}
      />
      <View style={styles.status}>
        <StatusLine
          status={jobStatus(state)}
          fraction={jobFraction(state)}
          barLabel={`Import of ${job.fileName}`}
        />
        {mayImport && <JobNextStep job={job} question={question} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
