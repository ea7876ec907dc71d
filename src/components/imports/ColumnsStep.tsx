import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { MenuSection } from '@/components/ui/Section';
import { toOptions } from '@/domain/forms/fields';
import {
  COLUMN_ROLE_LABELS,
  describeMissingColumn,
  getColumnRole,
  setColumnRole,
} from '@/domain/imports/columns';
import type { RequestPreview } from '@/hooks/imports/useImportPreview';
import type { ImportMapping, ImportPreview } from '@/lib/api/types';
import { ChoiceRow } from './ChoiceRow';
import { FormatChoices } from './FormatChoices';

const ROLE_OPTIONS = toOptions(COLUMN_ROLE_LABELS);

interface ColumnsStepProps {
  preview: ImportPreview;
  requestPreview: RequestPreview;
  hasRowEdits?: boolean;
  /** Called on Back, to return to the review. It is omitted while the file cannot be read. */
  onCancel?: () => void;
}

export function ColumnsStep({ preview, requestPreview, hasRowEdits, onCancel }: ColumnsStepProps) {
  const [mapping, setMapping] = useState(preview.mapping);
  const updateMapping = (changes: Partial<ImportMapping>) => setMapping({ ...mapping, ...changes });
  const { columns } = mapping;
  const missingColumn = columns && describeMissingColumn(columns);
  usePreventRemove(onCancel !== undefined, () => onCancel?.());

  return (
    <Screen title="Columns and signs" isModal={!onCancel} hasStatusBanner={false}>
      <ScreenScroll>
        {missingColumn && <Notice tone="accent" message={missingColumn} />}
        {hasRowEdits && <Notice message="Reading the file again resets your changes to rows." />}
        {preview.sheetNames.length > 1 && (
          <ListCard>
            <ChoiceRow
              title="Sheet"
              options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
              value={mapping.sheetName}
              onChange={(sheetName) => requestPreview({ sheetName })}
            />
          </ListCard>
        )}
        <FormatChoices mapping={mapping} onChange={updateMapping} />
        {columns && (
          <MenuSection title="What each column holds">
            <ListCard>
              {preview.fileColumns.map(({ name, sample }, index) => (
                <ChoiceRow
                  key={index}
                  title={name || `Column ${index + 1}`}
                  detail={sample || 'Empty'}
                  options={ROLE_OPTIONS}
                  value={getColumnRole(columns, index)}
                  isMuted={getColumnRole(columns, index) === 'unused'}
                  onChange={(role) =>
                    updateMapping({ columns: setColumnRole(columns, index, role) })
                  }
                />
              ))}
            </ListCard>
          </MenuSection>
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label="Read the file again"
          isDisabled={mapping === preview.mapping || Boolean(missingColumn)}
          onPress={() => requestPreview(mapping)}
        />
      </ScreenFooter>
    </Screen>
  );
}
