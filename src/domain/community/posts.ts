import { defineRequiredTextField } from '@/domain/forms/fields';
import * as z from 'zod';
import type { Post, ReportReason } from '@/lib/api/types';

export const MAX_POST_LENGTH = 2000;

export const postFormSchema = z.object({
  body: defineRequiredTextField('Write something to post.', MAX_POST_LENGTH),
});

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  abuse: 'Abusive or offensive',
  misleading: 'Misleading or a scam',
  private_details: 'Private details',
  other: 'Something else',
};

export function getPostNoun({ postId }: Post): string {
  return postId === null ? 'post' : 'comment';
}
