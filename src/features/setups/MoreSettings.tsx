import { useState, type ReactElement } from 'react';
import type { SchemaForm } from '../../components/form';
import { Card, Icon, Row } from '../../components/ui';
import type { SetupSheet } from './setupFields';
import { SetupInputs } from './SetupInputs';

/** The settings that seldom change. Once opened they stay open, so that no error is out of sight. */
export function MoreSettings({ form }: { form: SchemaForm<SetupSheet> }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <Card title="More">
      <SetupInputs form={form} group="More" />
    </Card>
  ) : (
    <Card flush>
      <Row
        title="More"
        subtitle="Toe, axle, hubs, seat, jetting, tyre set and others"
        trailing={<Icon name="chevron-down" color="soft" size={20} />}
        onPress={() => setIsOpen(true)}
      />
    </Card>
  );
}
