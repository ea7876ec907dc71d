import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { useTheme } from '@/hooks/useTheme';

function LocalImage({ uri, fit }: { uri: string; fit: 'cover' | 'contain' }) {
  // A disk cache would hold a second copy, which signing out does not remove.
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit={fit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

interface ThumbnailProps {
  mediaId: string;
  /** Sets the size and the corner radius. */
  className: string;
  /** Shown in place of the default tile until the file is on the phone. */
  fallback?: ReactNode;
}

/** A photo, cropped to fill its box. */
export function Thumbnail({ mediaId, className, fallback }: ThumbnailProps) {
  const { uri, errorMessage } = useMediaUri(mediaId);
  if (!uri && fallback) return fallback;
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-inset ${className}`}
    >
      {uri ? (
        <LocalImage uri={uri} fit="cover" />
      ) : (
        <Icon icon={errorMessage ? CloudOff : ImageIcon} color="muted" />
      )}
    </View>
  );
}

/** The whole photo, or the reason why it cannot be shown. It fills its parent. */
export function MediaImage({ mediaId }: { mediaId: string }) {
  const { palette } = useTheme();
  const { uri, errorMessage } = useMediaUri(mediaId);
  if (uri) return <LocalImage uri={uri} fit="contain" />;
  return (
    <View className="flex-1 items-center justify-center gap-3 px-8">
      {errorMessage ? (
        <Icon icon={CloudOff} color="muted" size={32} />
      ) : (
        <ActivityIndicator color={palette.muted} />
      )}
      <Text color="muted" className="text-center">
        {errorMessage ?? 'Loading…'}
      </Text>
    </View>
  );
}
