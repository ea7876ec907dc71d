import { PropertyArtwork } from '@/components/artwork/PropertyArtwork';
import { Thumbnail } from '@/components/media/MediaImage';
import { usePropertyPhotos } from '@/hooks/photos/usePropertyPhotos';
import type { Property } from '@/lib/api/types';

/** The cover photo, or the illustration of the property's type. className sets size and radius. */
export function PropertyCover({ property, className }: { property: Property; className: string }) {
  const cover = usePropertyPhotos(property.id).at(0);
  const artwork = <PropertyArtwork type={property.type} className={className} />;
  if (!cover) return artwork;
  return <Thumbnail mediaId={cover.mediaId} className={className} fallback={artwork} />;
}
