import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { CommentComposer } from '@/components/community/CommentComposer';
import { PostCard } from '@/components/community/PostCard';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { OnlineScreen } from '@/components/online/OnlineScreen';
import { PagedList } from '@/components/online/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListHeading } from '@/components/ui/Section';
import { useFetchCommentsInfiniteQuery, useFetchPostQuery } from '@/lib/api/community';
import { getResponseStatus } from '@/lib/api/errors';
import type { ScreenProps } from '@/navigation/routes';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { data: post = route.params.post, error } = useFetchPostQuery(route.params.post.id);
  const commentsQuery = useFetchCommentsInfiniteQuery(post.id);

  const isRemoved = [error, commentsQuery.error].map(getResponseStatus).includes(404);

  return (
    <OnlineScreen title="Post" offlineMessage="Comments need a connection.">
      {isRemoved ? (
        <ScreenScroll>
          <EmptyState
            icon={EyeOff}
            tone="neutral"
            title="This post isn’t available"
            message="It was deleted by its author, or hidden after being reported."
          >
            <Button label="Back to the community" onPress={navigation.goBack} />
          </EmptyState>
        </ScreenScroll>
      ) : (
        <PagedList
          query={commentsQuery}
          subject="the comments"
          header={
            <>
              <PostCard post={post} onDeleted={navigation.goBack} />
              <ListHeading title="Comments" />
            </>
          }
          renderCard={(comment) => <PostCard post={comment} />}
          emptyState={
            <EmptyState
              icon={MessageCircle}
              title="No comments yet"
              message="Be the first to reply."
            />
          }
        />
      )}
      <CommentComposer isDisabled={isRemoved} postId={post.id} />
    </OnlineScreen>
  );
}
