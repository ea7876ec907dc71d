import { toLocalDate, type IsoDate } from '@/domain/dates/calendar';
import { formatDate } from '@/domain/dates/formatDate';
import type { Profile } from '@/lib/api/types';

export interface AccessDescription {
  title: string;
  detail: string;
}

/** A status that the operator set can contradict accessUntil; such a date is left out. */
export function describeAccess(profile: Profile, today: IsoDate): AccessDescription {
  const endDate = toLocalDate(profile.accessUntil);
  const graceEndDate = toLocalDate(profile.graceUntil);
  const accessName = profile.isTrial ? 'free trial' : 'access';

  switch (profile.subscription) {
    case 'active':
      if (profile.isTrial)
        return { title: 'Free trial', detail: `Your free trial ends on ${formatDate(endDate)}` };
      return {
        title: 'Subscribed',
        detail: endDate >= today ? `Full access until ${formatDate(endDate)}` : 'Full access',
      };
    case 'grace': {
      const deadline =
        endDate <= today && today <= graceEndDate ? `on ${formatDate(graceEndDate)}` : 'soon';
      return {
        title: `Your ${accessName} has ended`,
        detail: `Deedbook becomes read-only ${deadline}`,
      };
    }
    case 'none':
      return {
        title: 'Read-only',
        detail: `Your ${accessName} ${endDate <= today ? `ended on ${formatDate(endDate)}` : 'has ended'}`,
      };
  }
}
