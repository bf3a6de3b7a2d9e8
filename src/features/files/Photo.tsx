import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import type { FileAsset } from '../../../domain/records/fileAsset';
import { FailureNotice, LoadingBlocks } from '../../components/ui';
import { usePhotoUri } from '../../hooks/garage/useAttachments';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';

/** Leaves a sheet room for its title and buttons. */
const SHARE_OF_WINDOW = 0.42;

export function Photo({ asset }: { asset: FileAsset }): ReactElement {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;
  const { data: uri, error, refetch } = usePhotoUri(asset.storageKey);

  if (error) return <FailureNotice error={error} onRetry={refetch} />;
  if (!uri) return <LoadingBlocks count={1} height={height} />;
  return (
    <Image
      alt={asset.name}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.photo, { height, backgroundColor: colors.field }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.card },
});
