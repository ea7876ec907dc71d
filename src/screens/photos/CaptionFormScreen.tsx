import { TextFormSheet } from '@/components/forms/TextFormSheet';
import { defineTextField } from '@/domain/forms/fields';
import { buildWrite } from '@/domain/records/writes';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import type { ScreenProps } from '@/navigation/routes';

export function CaptionFormScreen({ route }: ScreenProps<'CaptionForm'>) {
  const { photo } = route.params;
  const saveWrites = useSaveWrites();
  return (
    <TextFormSheet
      title="Describe this photo"
      submitLabel="Save caption"
      label="Caption"
      schema={defineTextField()}
      initialText={photo.caption}
      onSave={(caption) =>
        saveWrites([buildWrite('save', 'propertyPhotos', { ...photo, caption })])
      }
    />
  );
}
