import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { UPLOAD_REFUSAL_TEXTS } from '@/domain/media/uploads';
import { useEnqueueFiles, useUpload, useUploadPct } from '@/hooks/media/useUploads';

interface UploadStatusProps {
  mediaIds: readonly string[];
}

function describeProgress(pct: number | null): string {
  return pct === null ? 'Pending upload' : `Uploading ${pct}%`;
}

/** Renders nothing once the server has every file. */
export function UploadBadge({ mediaIds }: UploadStatusProps) {
  const upload = useUpload(mediaIds);
  const pct = useUploadPct(mediaIds);
  if (!upload) return null;
  if (upload.refusal) return <Badge tone="negative" icon={CloudAlert} label="Not uploaded" />;
  return <Badge tone="accent" icon={CloudUpload} label={describeProgress(pct)} />;
}

/** Like UploadBadge, with a refusal's reason and Retry. */
export function UploadNotice({ mediaIds }: UploadStatusProps) {
  const upload = useUpload(mediaIds);
  const pct = useUploadPct(mediaIds);
  const enqueueFiles = useEnqueueFiles();
  if (!upload) return null;
  if (!upload.refusal)
    return (
      <Notice
        tone="accent"
        icon={CloudUpload}
        message={`${describeProgress(pct)}. Saved on this phone.`}
      />
    );
  return (
    <Notice
      tone="negative"
      icon={CloudAlert}
      message={UPLOAD_REFUSAL_TEXTS[upload.refusal]}
      action={{ label: 'Retry', onPress: () => enqueueFiles([upload]) }}
    />
  );
}
