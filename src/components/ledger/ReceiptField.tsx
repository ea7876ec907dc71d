import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { AddFileFlow } from '@/components/media/AddFileFlow';
import { FileThumbnail } from '@/components/media/FileThumbnail';
import { UploadNotice } from '@/components/media/UploadStatus';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { createReceipt, RECEIPT_EXTENSIONS, type Receipt } from '@/domain/ledger/receipts';
import { buildFileName } from '@/domain/reports/fileName';
import { useChoiceField, type FieldProps } from '@/hooks/forms/useChoiceField';
import { useMediaActions } from '@/hooks/media/useMediaActions';
import { useDisclosure } from '@/hooks/useDisclosure';

function ReceiptRow({
  receipt: { mediaId, mime },
  onRemove,
}: {
  receipt: Receipt;
  onRemove?: () => void;
}) {
  const { navigate } = useNavigation();
  const extension = RECEIPT_EXTENSIONS[mime];
  const { openFile, isLoading } = useMediaActions(mediaId, {
    name: buildFileName('Receipt', extension),
    mimeType: mime,
  });

  return (
    <>
      <View className="flex-row items-center rounded-xl border border-border pl-3 pr-1">
        <View className="flex-1">
          <ListRow
            leading={<FileThumbnail mediaId={mediaId} mime={mime} extension={extension} />}
            title="Receipt"
            detail={isLoading ? 'Opening…' : 'Tap to view'}
            trailing={null}
            onPress={
              extension === 'pdf'
                ? openFile
                : () => navigate('Photo', { mediaId, title: 'Receipt' })
            }
          />
        </View>
        {onRemove && (
          <IconButton icon={X} variant="plain" label="Remove receipt" onPress={onRemove} />
        )}
      </View>
      <UploadNotice mediaIds={[mediaId]} />
    </>
  );
}

/** The field's value is a Receipt or null. */
export function ReceiptField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const { value, onChange, isDisabled } = useChoiceField(props);
  const flow = useDisclosure();

  return (
    <>
      {value && (
        <ReceiptRow receipt={value} onRemove={isDisabled ? undefined : () => onChange(null)} />
      )}
      {!value && !isDisabled && (
        <Button
          isCompact
          variant="secondary"
          icon={Paperclip}
          label="Add receipt"
          onPress={flow.open}
        />
      )}
      {flow.isOpen && (
        <AddFileFlow
          title="Add receipt"
          purpose="receipt"
          maxCount={1}
          onAdd={([file]) => {
            onChange(createReceipt(file));
            return true;
          }}
          onClose={flow.close}
        />
      )}
    </>
  );
}
