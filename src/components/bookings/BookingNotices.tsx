import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '@/components/ui/Notice';
import { formatStayDates, PLATFORM_LABELS, REVIEW_REASON_TEXTS } from '@/domain/bookings/labels';
import { findRepeatedStay } from '@/domain/bookings/nights';
import { useRecords } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/useToday';
import type { Draft } from '@/lib/api/types';

/** A booking's review reason, and any stay that has the same nights. */
export function BookingNotices({ booking }: { booking: Draft<'bookings'> }) {
  const today = useToday();
  const repeatedStay = findRepeatedStay(booking, useRecords('bookings'));
  return (
    <>
      {booking.reviewReason && <Notice message={REVIEW_REASON_TEXTS[booking.reviewReason]} />}
      {repeatedStay && (
        <Notice
          tone="accent"
          icon={TriangleAlert}
          message={`Overlaps ${formatStayDates(repeatedStay, today)} (${PLATFORM_LABELS[repeatedStay.platform]}). If it’s the same guest, confirm only one.`}
        />
      )}
    </>
  );
}
