import { useState } from 'react';
import { sortByName } from '@/domain/arrays';
import {
  buyToLetFormSchema,
  calculateDeals,
  createBuyToLetFormValues,
  DEAL_NAMES,
  isDealValid,
} from '@/domain/calculators/buyToLetForm';
import { useCalculatorForm } from './useCalculatorForm';
import type { CalculatorSource } from './useCalculatorSource';

export function useDeals({ country, property }: CalculatorSource) {
  const form = useCalculatorForm(buyToLetFormSchema, createBuyToLetFormValues(country, property));
  const [selectedName, selectDeal] = useState(DEAL_NAMES[0]);

  const names = form.values.deals.map(({ name }) => name);
  const selectedIndex = Math.max(0, names.indexOf(selectedName));
  const unusedName = DEAL_NAMES.find((name) => !names.includes(name));

  /** The new deal starts as a copy of the selected one. */
  function addDeal(name: string): void {
    form.updateValues(({ deals }) => ({
      deals: sortByName([...deals, { ...deals[selectedIndex], name }]),
    }));
    selectDeal(name);
  }

  function removeDeal(): void {
    form.updateValues(({ deals }) => ({
      deals: deals.filter((_, index) => index !== selectedIndex),
    }));
  }

  return {
    form,
    names,
    selectedIndex,
    deals: form.inputs ? calculateDeals(form.inputs) : [],
    invalidName: form.values.deals.find((deal) => !isDealValid(deal))?.name,
    selectDeal,
    addDeal: unusedName === undefined ? undefined : () => addDeal(unusedName),
    removeDeal: names.length > 1 ? removeDeal : undefined,
  };
}

export type DealsEditor = ReturnType<typeof useDeals>;
