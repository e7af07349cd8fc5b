import type { Media, Provider } from '@/api/generated';
import { ProviderCover } from '@/components/ProviderCover';

import { PhotoPager } from './PhotoPager';

export const GALLERY_HEIGHT = 272;

interface ProviderGalleryProps {
  provider: Provider;
  photos: Media[];
  onOpenPhoto: (index: number) => void;
}

export function ProviderGallery({ provider, photos, onOpenPhoto }: ProviderGalleryProps) {
  return photos.length > 0 ? (
    <PhotoPager photos={photos} height={GALLERY_HEIGHT} onOpenPhoto={onOpenPhoto} />
  ) : (
    <ProviderCover provider={provider} size={GALLERY_HEIGHT} shape="banner" />
  );
}
