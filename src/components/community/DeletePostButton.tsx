import Trash2 from 'lucide-react-native/icons/trash-2';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { getPostNoun } from '@/domain/community/posts';
import { formatCount } from '@/domain/text';
import { describeCommunityError } from '@/hooks/community/describeCommunityError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useShowToast } from '@/hooks/useToast';
import { useDeletePostMutation } from '@/lib/api/community';
import type { Post } from '@/lib/api/types';

export function DeletePostButton({ post, onDeleted }: { post: Post; onDeleted?: () => void }) {
  const sheet = useDisclosure();
  const showToast = useShowToast();
  const [deletePost] = useDeletePostMutation();
  const { isRunning, runAction } = useAsyncAction(describeCommunityError);
  const noun = getPostNoun(post);
  const commentsClause =
    post.commentCount > 0 ? `, with its ${formatCount(post.commentCount, 'comment')}` : '';

  async function confirmDeletion(): Promise<void> {
    await deletePost(post.id).unwrap();
    showToast({ message: `Your ${noun} was deleted` });
    onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        variant="plain"
        label={`Delete your ${noun}`}
        isDisabled={isRunning}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={`Delete this ${noun}?`}
          message={`It will be removed for everyone${commentsClause}. This can’t be undone.`}
          actions={[
            {
              label: `Delete ${noun}`,
              variant: 'destructive',
              onPress: () => runAction(confirmDeletion),
            },
          ]}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
