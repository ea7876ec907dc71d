import type { FieldError } from '@/lib/api/types';
import type { Rejection } from './writes';

const REASON_TEXTS = {
  superseded: 'This was changed or deleted on another phone after your edit.',
  subscription: 'Your subscription wasn’t active when this was sent.',
  refused: 'The server didn’t accept this change.',
  serverRestored: 'The server was restored from a backup that doesn’t have this change.',
};

/** Keyed by the server's FieldError.type. */
const FIELD_ERROR_TEXTS: Record<string, string | undefined> = {
  currency_fixed: 'The currency can’t change, because this property has transactions.',
  currency_mismatch: 'The property’s currency was changed on another phone.',
  date_too_far: 'The date is more than a year ahead.',
  inspection_completed: 'The inspection is completed and locked. Reopen it, then retry.',
  fractional_count: 'The number of properties must be a whole number.',
  duplicate_link: 'This property already has this link.',
  record_in_use: 'Other records still belong to it.',
  sale_before_purchase: 'The sale date is before the purchase date.',
};

function describeFieldError({ loc, type }: FieldError): string {
  const fieldLabel = String(loc.at(-1) ?? 'entry')
    .replace(/Id$|Pct$/, '')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  if (type === 'missing_reference') return `Its ${fieldLabel} was deleted or never saved.`;
  return FIELD_ERROR_TEXTS[type] ?? `The ${fieldLabel} isn’t valid.`;
}

export function describeRejection(rejection: Rejection): string {
  if (rejection.reason !== 'invalid') return REASON_TEXTS[rejection.reason];
  return rejection.errors.map(describeFieldError).join(' ');
}
