import { useFavorite } from '@/api/providers';
import { IconButton } from '@/components/IconButton';
import { t } from '@/i18n';

interface FavoriteButtonProps {
  providerId: string;
  isStoredFavorite: boolean;
  variant?: 'plain' | 'surface';
  className?: string;
}

export function FavoriteButton({
  providerId,
  isStoredFavorite,
  ...buttonProps
}: FavoriteButtonProps) {
  const { isFavorite, toggleFavorite } = useFavorite(providerId, isStoredFavorite);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'grooming' : undefined}
      label={t(isFavorite ? 'discover.removeFavorite' : 'discover.addFavorite')}
      onPress={toggleFavorite}
      {...buttonProps}
    />
  );
}
