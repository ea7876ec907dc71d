import { describeRequestError, getResponseStatus } from '@/lib/api/errors';

export function describeCommunityError(error: unknown): string {
  switch (getResponseStatus(error)) {
    case 402:
      return 'Subscribe to post and comment.';
    case 403:
      return 'Your account isn’t allowed to do that.';
    case 404:
      return 'This has been deleted or hidden.';
    case 429:
      return 'You’ve reached the limit for this hour. Please try again later.';
    default:
      return describeRequestError(error);
  }
}
