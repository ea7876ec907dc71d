import { Keyboard } from 'react-native';
import { Composer } from '@/components/online/Composer';
import { Notice } from '@/components/ui/Notice';
import { MAX_POST_LENGTH } from '@/domain/community/posts';
import { useSendPost } from '@/hooks/community/useSendPost';
import { useShowToast } from '@/hooks/useToast';

export function CommentComposer({ postId, isDisabled }: { postId: string; isDisabled: boolean }) {
  const showToast = useShowToast();
  const { sendPost, isSending, errorMessage } = useSendPost(postId);

  async function sendComment(body: string): Promise<boolean> {
    if (!(await sendPost(body))) return false;
    Keyboard.dismiss();
    showToast({ message: 'Comment added' });
    return true;
  }

  return (
    <Composer
      label="Add a comment"
      subscribeLabel="Subscribe to comment"
      maxLength={MAX_POST_LENGTH}
      isSendDisabled={isDisabled || isSending}
      onSend={sendComment}
    >
      {errorMessage && <Notice tone="negative" message={errorMessage} />}
    </Composer>
  );
}
