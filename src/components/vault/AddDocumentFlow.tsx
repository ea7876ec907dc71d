import { useNavigation } from '@react-navigation/native';
import { AddFileFlow } from '@/components/media/AddFileFlow';
import type { MediaFile } from '@/domain/media/files';
import { buildWrite } from '@/domain/records/writes';
import { createDocumentDraft, type DocumentLinks } from '@/domain/vault/documents';
import { useEnqueueFiles } from '@/hooks/media/useUploads';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useToast';

interface AddDocumentFlowProps extends Partial<DocumentLinks> {
  startsWithCamera?: boolean;
  onClose: () => void;
}

/** Saves each file at once, so that closing the form that follows cannot lose a scan. */
export function AddDocumentFlow({
  tabId = null,
  propertyId = null,
  ...flowProps
}: AddDocumentFlowProps) {
  const { navigate } = useNavigation();
  const { clock, generateId } = useServices();
  const enqueueFiles = useEnqueueFiles();
  const saveWrites = useSaveWrites();
  const showToast = useShowToast();

  async function addDocuments(files: MediaFile[]): Promise<boolean> {
    const drafts = files.map((file) =>
      createDocumentDraft(generateId(), file, { tabId, propertyId }, clock.getNowMs()),
    );
    const writes = drafts.map((draft) => buildWrite('save', 'documents', draft));
    const isSaved = (await enqueueFiles(files)) && (await saveWrites(writes));
    if (!isSaved) return false;
    if (drafts.length === 1) navigate('DocumentForm', { document: drafts[0], isJustAdded: true });
    else showToast({ message: `${drafts.length} documents added` });
    return true;
  }

  return (
    <AddFileFlow title="Add document" purpose="document" onAdd={addDocuments} {...flowProps} />
  );
}
