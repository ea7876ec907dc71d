import { RecordGate } from '@/components/layout/RecordGate';
import { DocumentDetail } from '@/components/vault/DocumentDetail';
import type { ScreenProps } from '@/navigation/routes';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  return (
    <RecordGate collection="documents" id={route.params.documentId}>
      {(document) => <DocumentDetail document={document} />}
    </RecordGate>
  );
}
