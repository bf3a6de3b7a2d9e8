import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { LIST_NOTICE, MAP_CREDIT } from '../../circuits/credits';
import { FailureNotice, Icon, Row, RowGroup, Section, Text } from '../../components/ui';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';

export function About(): ReactElement {
  const opening = useOpenUrl();
  const version = Constants.expoConfig?.version;
  return (
    <Section title="About">
      <RowGroup>
        <Row
          icon="information-circle-outline"
          title="Kerbline"
          subtitle={version && `Version ${version}`}
        />
        <Row
          icon="map-outline"
          title="Map licence"
          subtitle={MAP_CREDIT.text}
          trailing={<Icon name="open-outline" color="soft" size={18} />}
          onPress={() => opening.mutate(MAP_CREDIT.url)}
        />
      </RowGroup>
      <FailureNotice error={opening.error} />
      <Text variant="caption" color="soft">
        {LIST_NOTICE}
      </Text>
    </Section>
  );
}
