import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { isPhotoMime, PDF_MIME } from '@/domain/media/files';
import { Thumbnail } from './MediaImage';

interface FileThumbnailProps {
  mediaId: string;
  mime: string;
  extension: string;
  /** Fits inside an input. */
  isCompact?: boolean;
}

/** A photo's picture, or a tile that names another file's type. */
export function FileThumbnail({ mediaId, mime, extension, isCompact }: FileThumbnailProps) {
  const tileClass = isCompact ? 'h-9 w-9 rounded-lg' : 'h-12 w-12 rounded-xl';
  if (isPhotoMime(mime)) return <Thumbnail mediaId={mediaId} className={tileClass} />;
  const { className, color } = TONES[mime === PDF_MIME ? 'accent' : 'primary'];
  return (
    <View aria-hidden className={`items-center justify-center ${tileClass} ${className}`}>
      <Icon icon={FileText} color={color} size={18} />
      <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {extension.toUpperCase()}
      </Text>
    </View>
  );
}
