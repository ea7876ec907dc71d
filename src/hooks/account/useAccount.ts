import { createRequiredContext } from '@/hooks/createRequiredContext';
import type { Account } from '@/sync/account';

export const [AccountContext, useAccount] = createRequiredContext<Account>('Account');
