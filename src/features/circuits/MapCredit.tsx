import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAP_CREDIT } from '../../circuits/credits';
import { FailureNotice, Text, Touchable } from '../../components/ui';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';
import { mostTextScale, size } from '../../theme/tokens';

export function MapCredit(): ReactElement {
  const opening = useOpenUrl();
  return (
    <>
      <Touchable role="link" onPress={() => opening.mutate(MAP_CREDIT.url)} style={styles.link}>
        <Text
          variant="caption"
          color="soft"
          maxFontSizeMultiplier={mostTextScale.tight}
          style={styles.text}
        >
          {MAP_CREDIT.text}
        </Text>
      </Touchable>
      <FailureNotice error={opening.error} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.target, justifyContent: 'center' },
  text: { textAlign: 'center', textDecorationLine: 'underline' },
});
