import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { FieldButton } from '@/components/forms/FieldButton';
import { FieldFrame, getInputBoxClass } from '@/components/forms/FieldFrame';
import { AddFileFlow } from '@/components/media/AddFileFlow';
import { FileThumbnail } from '@/components/media/FileThumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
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
    <View className="flex-row items-center rounded-xl border border-border">
      <Pressable
        role="button"
        aria-label="View receipt"
        onPress={
          extension === 'pdf' ? openFile : () => navigate('Photo', { mediaId, title: 'Receipt' })
        }
        className="min-h-[46px] flex-1 flex-row items-center gap-2 pl-1.5 active:opacity-60"
      >
        <FileThumbnail mediaId={mediaId} mime={mime} extension={extension} isCompact />
        <Text variant="bodyMedium" color="primary" numberOfLines={1} className="flex-1">
          {isLoading ? 'Opening…' : 'View'}
        </Text>
      </Pressable>
      {onRemove && (
        <IconButton icon={X} variant="plain" label="Remove receipt" onPress={onRemove} />
      )}
    </View>
  );
}

/** The field's value is a Receipt or null. */
export function ReceiptField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { value, onChange, isDisabled } = useChoiceField(props);
  const flow = useDisclosure();

  return (
    <FieldFrame label={props.label}>
      {value && (
        <ReceiptRow receipt={value} onRemove={isDisabled ? undefined : () => onChange(null)} />
      )}
      {!value && !isDisabled && (
        <FieldButton icon={Camera} label="Add receipt" onPress={flow.open} />
      )}
      {!value && isDisabled && (
        <View className={getInputBoxClass(undefined)}>
          <Text color="muted">None</Text>
        </View>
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
    </FieldFrame>
  );
}
