import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormScroll } from '@/components/forms/FormScroll';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { FilterChip } from '@/components/ui/FilterChip';
import { Text } from '@/components/ui/Text';
import type { GoalProposal } from '@/domain/goals/proposals';
import type { CalculatorSource } from '@/hooks/calculators/useCalculatorSource';
import { EstimateNote } from './EstimateNote';
import { SaveGoalButton } from './SaveGoalButton';

interface CalculatorLayoutProps {
  source: CalculatorSource;
  isValid: boolean;
  summary: ReactNode;
  fields: ReactNode;
  /** From the latest valid inputs. They fade instead of closing, so the fields do not move. */
  results: ReactNode;
  assumptions?: ReactNode;
  proposal: GoalProposal | undefined;
}

export function CalculatorLayout({
  source,
  isValid,
  summary,
  fields,
  results,
  assumptions,
  proposal,
}: CalculatorLayoutProps) {
  return (
    <>
      <FormScroll>
        {summary}
        <View className="-my-1.5 flex-row items-center justify-between gap-3 pl-1">
          <Text variant="captionMedium" color="muted" className="shrink">
            {source.property || source.portfolio ? 'Starting from' : 'Assumptions for'}
          </Text>
          <FilterChip
            label="Start from"
            options={source.options}
            value={source.id}
            onChange={source.selectSource}
          />
        </View>
        {fields}
        <View aria-hidden={!isValid} className={`gap-3 ${isValid ? 'opacity-100' : 'opacity-30'}`}>
          {results}
        </View>
        <EstimateNote />
        {assumptions}
      </FormScroll>
      <ScreenFooter>
        <SaveGoalButton
          proposal={isValid ? proposal : undefined}
          currency={source.country.currency}
        />
      </ScreenFooter>
    </>
  );
}
