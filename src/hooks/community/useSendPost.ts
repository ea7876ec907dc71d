import { useRef } from 'react';
import { usePaywallOnError } from '@/hooks/online/usePaywallOnError';
import { useServices } from '@/hooks/useServices';
import { useCreatePostMutation } from '@/lib/api/community';
import { describeCommunityError } from './describeCommunityError';

/** Sends a post, or a comment if parentId is given. sendPost resolves to true once it is stored. */
export function useSendPost(parentId?: string) {
  const { generateId } = useServices();
  const [createPost, { error, isLoading }] = useCreatePostMutation();
  // A retry of the same body reuses its id, so a lost response creates no duplicate.
  const unconfirmedPost = useRef<{ id: string; body: string } | null>(null);
  usePaywallOnError(error);

  async function sendPost(body: string): Promise<boolean> {
    if (unconfirmedPost.current?.body !== body)
      unconfirmedPost.current = { id: generateId(), body };
    const { data: post } = await createPost({ ...unconfirmedPost.current, parentId });
    if (post) unconfirmedPost.current = null;
    return post !== undefined;
  }

  return {
    sendPost,
    isSending: isLoading,
    errorMessage: error ? describeCommunityError(error) : null,
  };
}
