import { useBillAttentionItems } from '@/hooks/bills/useBillAttentionItems';
import { useBookingAttentionItems } from '@/hooks/bookings/useBookingAttentionItems';
import { useInspectionAttentionItems } from '@/hooks/inspections/useInspectionAttentionItems';
import { useUploadAttentionItems } from '@/hooks/media/useUploadAttentionItems';
import type { AttentionItem } from './attentionItem';

const TONE_ORDER: AttentionItem['tone'][] = ['negative', 'accent', 'primary'];

/** Each feature contributes one hook that returns its items. */
export function useAttentionItems(): AttentionItem[] {
  const itemsByFeature: AttentionItem[][] = [
    useBillAttentionItems(),
    useBookingAttentionItems(),
    useInspectionAttentionItems(),
    useUploadAttentionItems(),
  ];
  return itemsByFeature
    .flat()
    .sort((left, right) => TONE_ORDER.indexOf(left.tone) - TONE_ORDER.indexOf(right.tone));
}
