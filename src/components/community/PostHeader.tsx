import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatTimeAgo } from '@/domain/dates/formatDate';
import { capitalizeText, joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/useServices';
import type { Post } from '@/lib/api/types';
import { Avatar } from './Avatar';

export function PostHeader({ post, trailing }: { post: Post; trailing: ReactNode }) {
  const { clock } = useServices();
  const isViewer = useAccount().id === post.authorId;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={post.authorName} isViewer={isViewer} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {post.authorName}
        </Text>
        <Text variant="caption" color="muted">
          {capitalizeText(
            joinDetails(isViewer && 'You', formatTimeAgo(post.createdAt, clock.getNowMs())),
          )}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
