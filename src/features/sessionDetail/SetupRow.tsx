import { useState, type ReactElement } from 'react';
import type { Setup } from '../../../domain/records/setup';
import { Row, Sheet, Text } from '../../components/ui';
import { joinFacts } from '../../helpers/format';
import { SetupFacts } from '../setups/SetupFacts';
import { versionByline, versionName } from '../setups/setupWording';

/** The version that a session was driven with. It opens to show every setting. */
export function SetupRow({ setup }: { setup: Setup }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="options-outline"
        title={versionName(setup)}
        subtitle={joinFacts('Setup used', setup.gearing)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Setup used" onClose={() => setIsOpen(false)}>
          <Text variant="label" color="soft">
            {joinFacts(versionName(setup), versionByline(setup))}
          </Text>
          <SetupFacts setup={setup} />
        </Sheet>
      )}
    </>
  );
}
