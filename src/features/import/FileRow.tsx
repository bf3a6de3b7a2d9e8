import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow, Icon, Pill, Row } from '../../components/ui';
import type { OfferedFile } from './offeredFiles';

interface Props {
  file: OfferedFile<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

export function FileRow({ file, isSelected, onPress }: Props): ReactElement {
  const { name, subtitle, flag, isSelectable } = file;
  const row = { title: name, subtitle, trailing: <Pill label={flag.label} tone={flag.tone} /> };
  if (isSelectable)
    return <CheckRow {...row} role="checkbox" checked={isSelected} onPress={onPress} />;

  // Not dimmed like other disabled controls, since the reason has to be readable in sunlight.
  const icon = flag.tone === 'gain' ? 'checkmark-done' : 'ban-outline';
  return (
    <View accessible role="checkbox" aria-checked={false} aria-disabled>
      <Row {...row} leading={<Icon name={icon} color={flag.tone} size={24} />} />
    </View>
  );
}
