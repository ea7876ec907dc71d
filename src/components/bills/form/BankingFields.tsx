import { TextField } from '@/components/forms/TextField';
import { Card, ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { BANKING_FIELDS, getBankingLabels, hasBankingDetails } from '@/domain/bills/labels';
import { useCountry } from '@/hooks/account/useProfile';
import type { BillEditor } from '@/hooks/bills/useBillForm';
import { useUnlock } from '@/hooks/bills/useUnlock';
import { LockedDetails } from '../LockedDetails';
import { NoLockPrompt } from '../NoLockPrompt';

export function BankingFields({ form: { control }, draft }: BillEditor) {
  const labels = getBankingLabels(useCountry().code);
  const unlock = useUnlock();
  return (
    <Section title="Banking details">
      {hasBankingDetails(draft) && !unlock.isUnlocked ? (
        <ListCard>
          <LockedDetails onUnlock={unlock.requestUnlock} />
        </ListCard>
      ) : (
        <Card>
          {BANKING_FIELDS.map((name) => (
            <TextField
              key={name}
              control={control}
              name={name}
              label={labels[name]}
              placeholder="Optional"
              autoComplete="off"
              autoCorrect={false}
              isLast={name === 'reference'}
            />
          ))}
        </Card>
      )}
      <NoLockPrompt unlock={unlock} />
    </Section>
  );
}
