import { foldText } from '@/domain/text';
import type { Platform } from '@/lib/api/types';

// Words that name the payment method or the month, and so say nothing of the other party.
const GENERIC_WORDS = new Set(
  `ach app bank bill card credit dd debit direct eft faster for from ib immediate internet online
  order payment pos purch purchase received ref so standing the to transfer visa
  jan january feb february mar march apr april may jun june jul july aug august sep sept september
  oct october nov november dec december`.split(/\s+/),
);
// A date or a reference. A short number, such as a unit's, identifies the party and is kept.
const VARYING_NUMBER_PATTERN = /\d+([-/.]\d+)+|\d{4,}/g;

export function normalizeName(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

/** Returns the words that stay the same between payments of one party. */
export function listKeywords(description: string): string[] {
  return foldText(description)
    .replace(VARYING_NUMBER_PATTERN, ' ')
    .split(/[^a-z0-9\u00c0-\uffff]+/)
    .filter((word) => word !== '' && !GENERIC_WORDS.has(word));
}

/** True if one description has every keyword of the other. */
export function areDescriptionsSimilar(left: string, right: string): boolean {
  const [shorter, longer] = [listKeywords(left), listKeywords(right)].sort(
    (first, second) => first.length - second.length,
  );
  return shorter.every((word) => longer.includes(word));
}

export function findNamedPlatform(description: string): Platform | undefined {
  if (/airbnb/i.test(description)) return 'airbnb';
  return /booking[. ]?com/i.test(description) ? 'booking_com' : undefined;
}

/** Counts code points, as the server does, so a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}
