import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { JPEG_MIME } from '@/domain/media/files';
import { buildFileName } from '@/domain/reports/fileName';
import { useMediaActions } from '@/hooks/media/useMediaActions';
import type { Pager } from '@/hooks/media/usePhotoPager';
import type { FileDescription } from '@/lib/services/sharing';
import { DarkFrame } from './DarkFrame';
import { MediaImage } from './MediaImage';
import { UploadNotice } from './UploadStatus';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  title: string;
  mediaId: string;
  /** How the photo is shared. Defaults to a JPEG named after title. */
  file?: FileDescription;
  pager?: Pager;
  /** The caption and the actions under the photo. */
  children?: ReactNode;
}

function PagerControls({ index, count, moveIndex }: Pager) {
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => moveIndex(-1)}
      />
      <Text variant="captionMedium" color="muted">{`${index + 1} of ${count}`}</Text>
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        isDisabled={index === count - 1}
        onPress={() => moveIndex(1)}
      />
    </View>
  );
}

export function PhotoViewer({
  title,
  mediaId,
  file = { name: buildFileName(title, 'jpg'), mimeType: JPEG_MIME },
  pager,
  children,
}: PhotoViewerProps) {
  const { goBack } = useNavigation();
  const { shareFile, isLoading } = useMediaActions(mediaId, file);

  return (
    <DarkFrame
      title={title}
      onClose={goBack}
      actions={<IconButton icon={Share} label="Share" isDisabled={isLoading} onPress={shareFile} />}
      footer={
        <>
          <UploadNotice mediaIds={[mediaId]} />
          {pager && pager.count > 1 && <PagerControls {...pager} />}
          {children}
        </>
      }
    >
      <ZoomableView key={mediaId} onSwipe={(step) => pager?.moveIndex(step)}>
        <MediaImage mediaId={mediaId} />
      </ZoomableView>
    </DarkFrame>
  );
}
