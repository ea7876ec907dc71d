import { createContext } from 'react';
import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const CurrentToastContext = createContext<Toast | null>(null);

export const [ShowToastContext, useShowToast] =
  createRequiredContext<(toast: Toast | null) => void>('ShowToast');
