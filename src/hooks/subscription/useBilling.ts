import { useAccount } from '@/hooks/account/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useToast';
import { describeRequestError } from '@/lib/api/errors';

export function useBilling() {
  const { client, sync } = useAccount();
  const billing = useServices().createBilling(client);
  const showToast = useShowToast();
  const purchase = useAsyncAction(describeRequestError);
  const restore = useAsyncAction(describeRequestError);

  const purchaseAccess = (): Promise<void> =>
    purchase.runAction(async () => {
      await billing.purchase();
      await sync.requestSync();
    });

  const restoreAccess = (): Promise<void> =>
    restore.runAction(async () => {
      const status = await billing.restore();
      await sync.requestSync();
      showToast(
        status === 'active'
          ? { message: 'Your access is active' }
          : { message: 'We found no active subscription for this account.', isError: true },
      );
    });

  return {
    purchaseAccess,
    restoreAccess,
    isPurchasing: purchase.isRunning,
    isRestoring: restore.isRunning,
  };
}
