import moment from 'moment';
import type { Vocabulary } from '@/constants/countries';
import type { AdvisorUsage } from '@/lib/api/types';

export const MAX_QUESTION_LENGTH = 2000;

export function listSuggestedQuestions({ bond }: Vocabulary, hasProperties: boolean): string[] {
  return [
    hasProperties
      ? 'What do my yields and cash flow mean?'
      : 'How do investors compare two properties?',
    'How is a trust taxed?',
    `How do extra ${bond} payments save interest?`,
    'Which rental costs are usually deductible?',
  ];
}

export function describeUsage({ remainingCount, dailyLimit, resetsAt }: AdvisorUsage): string {
  if (remainingCount === 0) return `No questions left until ${moment(resetsAt).format('HH:mm')}`;
  return `${remainingCount} of ${dailyLimit} questions left today`;
}
