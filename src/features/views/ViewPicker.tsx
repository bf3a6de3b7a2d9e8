import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/ui';
import { useCurrentView } from '../../hooks/views/useViews';
import type { ChannelInfo } from '../../telemetry/channels';
import { STANDARD_VIEW_NAME } from './standardView';
import { ViewSheet } from './ViewSheet';

export function ViewPicker({ channels }: { channels: ChannelInfo[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const name = useCurrentView()?.name ?? STANDARD_VIEW_NAME;
  return (
    <>
      <Chip label={`View: ${name}`} icon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && <ViewSheet channels={channels} onClose={() => setIsOpen(false)} />}
    </>
  );
}
