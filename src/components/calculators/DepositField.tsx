import { useWatch, type FieldValues } from 'react-hook-form';
import { AmountField } from '@/components/forms/NumberFields';
import type { TextFieldProps } from '@/components/forms/TextField';
import { DEFAULT_DEPOSIT_PCT } from '@/domain/calculators/fields';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { capitalizeText } from '@/domain/text';
import { useCountry } from '@/hooks/account/useProfile';
import type { Currency } from '@/lib/api/types';

interface DepositFieldProps<Values extends FieldValues, Output> extends Pick<
  TextFieldProps<Values, Output>,
  'control' | 'name' | 'isLast'
> {
  currency: Currency;
  /** The deposit that the calculation uses, which an empty field shows as its placeholder. */
  depositCents: number | undefined;
}

export function DepositField<Values extends FieldValues, Output>({
  depositCents = 0,
  ...props
}: DepositFieldProps<Values, Output>) {
  const { vocabulary } = useCountry();
  const isEmpty = useWatch({ control: props.control, name: props.name }) === '';
  return (
    <AmountField
      label={capitalizeText(vocabulary.buyerDeposit)}
      placeholder={formatAmountInput(depositCents)}
      hint={isEmpty ? `${DEFAULT_DEPOSIT_PCT}% of the price` : undefined}
      {...props}
    />
  );
}
