import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/text';
import { useAccount } from '@/hooks/account/useAccount';
import type { Post } from '@/lib/api/types';
import { DeletePostButton } from './DeletePostButton';
import { PostHeader } from './PostHeader';
import { ReportPostButton } from './ReportPostButton';

const PREVIEW_LINE_COUNT = 6;

interface PostCardProps {
  post: Post;
  /** Given in the feed, where the card shows a preview that opens the post. */
  onOpen?: () => void;
  onDeleted?: () => void;
}

export function PostCard({ post, onOpen, onDeleted }: PostCardProps) {
  const isAuthor = useAccount().id === post.authorId;
  // The key closes an open sheet when the list recycles this card for another post.
  const action = (
    <View key={post.id} className="-mr-2">
      {isAuthor ? (
        <DeletePostButton post={post} onDeleted={onDeleted} />
      ) : (
        <ReportPostButton post={post} />
      )}
    </View>
  );

  return (
    <Card>
      <PostHeader post={post} trailing={action} />
      {onOpen ? (
        <Pressable role="button" onPress={onOpen} className="gap-3 active:opacity-60">
          <Text variant="message" numberOfLines={PREVIEW_LINE_COUNT}>
            {post.body}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon icon={MessageCircle} color="primary" size={17} />
            <Text variant="captionStrong" color="primary">
              {post.commentCount > 0 ? formatCount(post.commentCount, 'comment') : 'Comment'}
            </Text>
          </View>
        </Pressable>
      ) : (
        <Text variant="message" selectable>
          {post.body}
        </Text>
      )}
    </Card>
  );
}
