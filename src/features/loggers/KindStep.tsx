import type { ReactElement } from 'react';
import type { LoggerKind } from '../../../domain/records/logger';
import { Card, Row, RowGroup, ScrollBody, Section, Text } from '../../components/ui';
import { PickFilesButton } from '../import/PickFilesButton';
import { Screen } from '../shell/Screen';
import { LOGGER_KINDS } from './loggerWording';

const KINDS: LoggerKind[] = ['mychron', 'http'];

export function KindStep({ onChoose }: { onChoose: (kind: LoggerKind) => void }): ReactElement {
  return (
    <Screen title="Add logger" subtitle="Step 1 of 3">
      <ScrollBody>
        <Section title="Which logger is it?">
          <RowGroup>
            {KINDS.map((kind) => (
              <Row
                key={kind}
                icon={kind === 'mychron' ? 'speedometer-outline' : 'hardware-chip-outline'}
                title={LOGGER_KINDS[kind].name}
                subtitle={LOGGER_KINDS[kind].detail}
                onPress={() => onChoose(kind)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title="Alfano, RaceBox or RaceChrono?">
          <Card>
            <Text color="soft">
              These need no setup. Export the run from the maker’s app, then open it with Kerbline
              or pick it here.
            </Text>
            <PickFilesButton />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
