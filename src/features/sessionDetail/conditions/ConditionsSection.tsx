import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Fact, PendingPill, Row, RowGroup, Section } from '../../../components/ui';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import { useMayWrite } from '../../../hooks/teams/useTeam';
import type { SessionDetail } from '../../../services/sessionDetail/sessionDetail';
import { conditionsFacts } from '../../sessions/conditionsWording';

export function ConditionsSection({ detail }: { detail: SessionDetail }): ReactElement {
  const navigation = useNavigation();
  const mayWrite = useMayWrite('conditions');
  const facts = conditionsFacts(detail.conditions, usePreferences().pressureUnit);
  const edit = {
    label: facts.length === 0 ? 'Add conditions' : 'Edit conditions',
    onPress: () => navigation.navigate('ConditionsForm', { sessionId: detail.session.id }),
  };

  return (
    <Section title="Conditions" action={mayWrite ? edit : undefined}>
      <RowGroup>
        {facts.length === 0 && (
          <Row
            icon="partly-sunny-outline"
            iconColor="soft"
            title="None noted"
            subtitle="Session type, track, air and hot pressures"
          />
        )}
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        {detail.areConditionsPending && <Row title="Not synced yet" trailing={<PendingPill />} />}
      </RowGroup>
    </Section>
  );
}
