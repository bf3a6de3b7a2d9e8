import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow, Icon, Pill, Row, Text } from '../../../components/ui';
import { mostTextScale } from '../../../theme/tokens';
import type { OfferedFile } from './offeredFiles';

interface Props {
  file: OfferedFile<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

/** Not dimmed like other disabled controls, since the reason has to be readable in sunlight. */
function UnselectableRow({ file: { name, subtitle, flag } }: Pick<Props, 'file'>): ReactElement {
  const icon = flag.tone === 'gain' ? 'checkmark-done' : 'ban-outline';
  return (
    <View accessible role="checkbox" aria-checked={false} aria-disabled>
      <Row
        title={name}
        subtitle={subtitle}
        leading={<Icon name={icon} color={flag.tone} size={24} />}
        trailing={
          <Text
            variant="caption"
            medium
            color={flag.tone}
            maxFontSizeMultiplier={mostTextScale.tight}
            style={styles.reason}
          >
            {flag.label}
          </Text>
        }
      />
    </View>
  );
}

export function FileRow({ file, isSelected, onPress }: Props): ReactElement {
  if (!file.isSelectable) return <UnselectableRow file={file} />;
  return (
    <CheckRow
      role="checkbox"
      title={file.name}
      subtitle={file.subtitle}
      trailing={<Pill {...file.flag} />}
      checked={isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ reason: { maxWidth: 76, textAlign: 'right' } });
