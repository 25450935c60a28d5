import type { ReactNode } from 'react';
import { useFavorite } from '../../hooks/favorites';
import { useWords } from '../../i18n/use-words';
import { useIfSignedIn } from '../chrome/SignedInOnly';
import { IconButton } from '../ui/Button';
import { Heart } from '../ui/icons';

export function FavoriteButton({
  space: { id, title },
}: {
  space: { id: string; title: string };
}): ReactNode {
  const { t } = useWords();
  const { saved, toggle } = useFavorite(id);
  const ifSignedIn = useIfSignedIn();
  return (
    <IconButton
      icon={Heart}
      filled={saved}
      color={saved ? 'accent' : 'ink'}
      label={t(saved ? 'space.unfavorite' : 'space.favorite', { title })}
      needsNetwork
      onPress={ifSignedIn(toggle)}
      className="border border-line bg-card"
    />
  );
}
