import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '@/hooks/records/useRecords';
import type { RootState } from '@/store/store';

function countSubscriptionRejections({ records }: RootState): number {
  return records.rejected.filter(({ rejection }) => rejection.reason === 'subscription').length;
}

/** Opens the paywall when the server answers a queued write with 402. */
export function PaywallTrigger() {
  const { navigate } = useNavigation();
  const rejectionCount = useAppSelector(countSubscriptionRejections);
  const previousCount = useRef(rejectionCount);

  useEffect(() => {
    if (rejectionCount > previousCount.current) navigate('Paywall');
    previousCount.current = rejectionCount;
  }, [navigate, rejectionCount]);

  return null;
}
