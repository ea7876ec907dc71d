import { useSyncExternalStore } from 'react';
import { toLocalDate, type IsoDate } from '@/domain/dates/calendar';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 60_000;

function subscribeToMinutes(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the phone's date, and re-renders after midnight. */
export function useToday(): IsoDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToMinutes, () => toLocalDate(clock.getNowMs()));
}
