import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { sumBy } from '@/domain/arrays';
import { getInspectionTitle, listUnchecked, type ItemDraft } from '@/domain/inspections/checklist';
import { buildWrite } from '@/domain/records/writes';
import { formatCount } from '@/domain/text';
import type { InspectionPdf } from '@/hooks/inspections/useInspectionPdf';
import { useDeleteRecord, useSaveWrites } from '@/hooks/records/useSaveWrites';
import type { Inspection } from '@/lib/api/types';

export type InspectionSheetName = 'menu' | 'complete' | 'reopen' | 'delete';

interface InspectionSheetProps {
  inspection: Inspection;
  items: readonly ItemDraft[];
  pdf: InspectionPdf;
  onOpen: (name: InspectionSheetName) => void;
  onClose: () => void;
}

function useSetStatus(inspection: Inspection): (status: Inspection['status']) => Promise<boolean> {
  const saveWrites = useSaveWrites();
  return (status) => saveWrites([buildWrite('save', 'inspections', { ...inspection, status })]);
}

function MenuSheet({ inspection, pdf, onOpen, onClose }: InspectionSheetProps) {
  const { navigate } = useNavigation();

  function editDetails(): void {
    onClose();
    navigate('InspectionForm', { draft: inspection });
  }

  function downloadDraft(): void {
    onClose();
    void pdf.downloadPdf();
  }

  return (
    <Sheet title={getInspectionTitle(inspection)} onClose={onClose}>
      <View>
        {inspection.status === 'completed' ? (
          <ListRow icon={LockOpen} title="Reopen inspection" onPress={() => onOpen('reopen')} />
        ) : (
          <>
            <ListRow icon={Pencil} title="Change date or tenant" onPress={editDetails} />
            <ListRow icon={FileDown} title="Download a draft PDF" onPress={downloadDraft} />
            <ListRow icon={Lock} title="Complete inspection" onPress={() => onOpen('complete')} />
          </>
        )}
        <ListRow
          icon={Trash2}
          tone="negative"
          title="Delete inspection"
          onPress={() => onOpen('delete')}
        />
      </View>
    </Sheet>
  );
}

function CompleteSheet({ inspection, items, onClose }: InspectionSheetProps) {
  const setStatus = useSetStatus(inspection);
  const uncheckedCount = listUnchecked(items).length;
  const summary =
    uncheckedCount > 0
      ? `The report will list ${formatCount(uncheckedCount, 'item')} as not checked.`
      : 'Every item is checked.';
  return (
    <ConfirmSheet
      title="Complete this inspection?"
      message={`${summary} Completing locks the conditions, notes and photos.`}
      actions={[{ label: 'Complete and lock', icon: Lock, onPress: () => setStatus('completed') }]}
      cancelLabel="Keep inspecting"
      onClose={onClose}
    />
  );
}

function ReopenSheet({ inspection, onClose }: InspectionSheetProps) {
  const setStatus = useSetStatus(inspection);
  return (
    <ConfirmSheet
      title="Reopen this inspection?"
      message="Anything you change will differ from a PDF that was already shared or signed."
      actions={[{ label: 'Reopen for editing', icon: LockOpen, onPress: () => setStatus('draft') }]}
      cancelLabel="Keep it locked"
      onClose={onClose}
    />
  );
}

function DeleteSheet({ inspection, items, onClose }: InspectionSheetProps) {
  const deleteInspection = useDeleteRecord('inspections');
  const photoCount = sumBy(items, ({ photoIds }) => photoIds.length);
  return (
    <ConfirmSheet
      title="Delete this inspection?"
      message={`This removes its ${formatCount(items.length, 'item')} and ${formatCount(photoCount, 'photo')}.`}
      actions={[
        {
          label: 'Delete inspection',
          variant: 'destructive',
          onPress: () => deleteInspection(inspection, 'Inspection deleted'),
        },
      ]}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  menu: MenuSheet,
  complete: CompleteSheet,
  reopen: ReopenSheet,
  delete: DeleteSheet,
};

export function InspectionSheet({
  name,
  ...props
}: InspectionSheetProps & { name: InspectionSheetName }) {
  const NamedSheet = SHEETS[name];
  return <NamedSheet {...props} />;
}

export function MissingPhotosSheet({ pdf }: { pdf: InspectionPdf }) {
  return (
    <ConfirmSheet
      title={`${formatCount(pdf.missingPhotoCount, 'photo isn’t', 'photos aren’t')} on this phone`}
      message="Photos from another phone arrive once both phones have been online. The PDF can mark them as not available."
      actions={[
        {
          label: 'Download without them',
          variant: 'secondary',
          onPress: pdf.exportAvailablePhotos,
        },
      ]}
      cancelLabel="Try later"
      onClose={pdf.dismissMissingPhotos}
    />
  );
}
