import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { describeRequestError } from '@/lib/api/errors';

export interface QueryState {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Stands in for the data of a query that has none yet. subject completes "Couldn’t load …". */
export function QueryFallback({ query, subject }: { query: QueryState; subject: string }) {
  if (query.isFetching || !query.error) return <Skeleton heights={[132, 132, 132]} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={`Couldn’t load ${subject}`}
      message={describeRequestError(query.error)}
    >
      <Button label="Retry" onPress={query.refetch} />
    </EmptyState>
  );
}
