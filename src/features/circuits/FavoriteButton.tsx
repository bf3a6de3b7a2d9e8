import type { ReactElement } from 'react';
import type { Circuit } from '../../circuits/circuit';
import { FailureNotice, IconButton, Sheet } from '../../components/ui';
import { useFavoriteIds, useToggleFavorite } from '../../hooks/circuits/useFavorites';

export function FavoriteButton({ circuit: { id, name } }: { circuit: Circuit }): ReactElement {
  const isFavorite = useFavoriteIds().includes(id);
  const toggling = useToggleFavorite();
  const toggle = (): void => toggling.mutate(id);

  return (
    <>
      <IconButton
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'accent' : 'soft'}
        label={isFavorite ? `Remove ${name} from favourites` : `Add ${name} to favourites`}
        onPress={toggle}
      />
      {toggling.isError && (
        <Sheet title="Favourites not changed" onClose={toggling.reset}>
          <FailureNotice error={toggling.error} onRetry={toggle} />
        </Sheet>
      )}
    </>
  );
}
