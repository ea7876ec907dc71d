import { PhotoViewer } from '@/components/media/PhotoViewer';
import type { ScreenProps } from '@/navigation/routes';

export function PhotoScreen({ route }: ScreenProps<'Photo'>) {
  return <PhotoViewer {...route.params} />;
}
