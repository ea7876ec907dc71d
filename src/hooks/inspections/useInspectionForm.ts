import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  createItemDraft,
  findMoveIn,
  listDefaultFields,
  listMoveOutFields,
} from '@/domain/inspections/checklist';
import { createInspectionFormSchema } from '@/domain/inspections/inspectionForm';
import { DEFAULT_ROOMS } from '@/domain/inspections/templates';
import { buildWrite, type Write } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useDefaultPropertyId } from '@/hooks/properties/useProperties';
import { useAppSelector, useRecords, useRecordsById } from '@/hooks/records/useRecords';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { Draft, Inspection } from '@/lib/api/types';
import { selectItemsByInspection } from '@/store/inspectionSelectors';

type InspectionDraft = Draft<'inspections'>;

export function useInspectionForm(initialFields: Partial<InspectionDraft> = {}) {
  const { navigate } = useNavigation();
  const { generateId } = useServices();
  const today = useToday();
  const inspections = useRecords('inspections');
  const itemsByInspection = useAppSelector(selectItemsByInspection);
  const propertiesById = useRecordsById('properties');
  const defaultPropertyId = useDefaultPropertyId();
  const saveWrites = useSaveWrites();
  const isNew = initialFields.id === undefined;

  const [draft] = useState<InspectionDraft>(() => ({
    id: generateId(),
    kind: 'move_in',
    propertyId: defaultPropertyId ?? '',
    date: today,
    status: 'draft',
    tenantLabel: '',
    moveInDate: null,
    ...initialFields,
  }));

  function findSourceMoveIn({
    kind,
    propertyId,
    date,
  }: Pick<Inspection, 'kind' | 'propertyId' | 'date'>): Inspection | undefined {
    return kind === 'move_out' ? findMoveIn(inspections, propertyId, date) : undefined;
  }

  function buildCreationWrites(inspection: InspectionDraft): Write[] {
    const moveIn = findSourceMoveIn(inspection);
    const itemFields = moveIn
      ? listMoveOutFields(itemsByInspection.get(moveIn.id) ?? [])
      : listDefaultFields(
          DEFAULT_ROOMS[propertiesById.get(inspection.propertyId)?.type ?? 'other'],
        );
    return [
      buildWrite('save', 'inspections', {
        ...inspection,
        tenantLabel: inspection.tenantLabel || (moveIn?.tenantLabel ?? ''),
        moveInDate: moveIn?.date ?? null,
      }),
      ...itemFields.map((fields) =>
        buildWrite('save', 'inspectionItems', createItemDraft(generateId(), inspection.id, fields)),
      ),
    ];
  }

  const form = useEditorForm({
    schema: createInspectionFormSchema(today, propertiesById),
    defaultValues: {
      kind: draft.kind,
      propertyId: draft.propertyId,
      date: draft.date,
      tenantLabel: draft.tenantLabel,
    },
    onSave: (fields) => {
      const inspection = { ...draft, ...fields };
      return saveWrites(
        isNew ? buildCreationWrites(inspection) : [buildWrite('save', 'inspections', inspection)],
      );
    },
    onClosed: isNew ? () => navigate('Inspection', { inspectionId: draft.id }) : undefined,
  });
  const [kind, propertyId, date] = useWatch({
    control: form.control,
    name: ['kind', 'propertyId', 'date'],
  });

  return { form, isNew, kind, propertyId, moveIn: findSourceMoveIn({ kind, propertyId, date }) };
}
