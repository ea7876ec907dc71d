import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { sumBy } from '@/domain/arrays';
import { getPostNoun, REPORT_REASON_LABELS } from '@/domain/community/posts';
import { capitalizeText, formatCount } from '@/domain/text';
import { describeCommunityError } from '@/hooks/community/describeCommunityError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShowToast } from '@/hooks/useToast';
import { useModeratePostMutation, type ModerationDecision } from '@/lib/api/community';
import type { ReportedPost } from '@/lib/api/types';
import { PostHeader } from './PostHeader';

function ReportCounts({ post }: { post: ReportedPost }) {
  const reportCount = sumBy(post.reports, ({ count }) => count);
  return (
    <View className="gap-1.5 rounded-xl bg-inset p-3">
      <Text variant="captionStrong">{`${formatCount(reportCount, 'report')} on this ${getPostNoun(post)}`}</Text>
      {post.reports.map(({ reason, count }) => (
        <View key={reason} accessible className="flex-row gap-2">
          <Text variant="caption" color="muted" className="flex-1">
            {REPORT_REASON_LABELS[reason]}
          </Text>
          <Text variant="captionMedium">{count}</Text>
        </View>
      ))}
    </View>
  );
}

export function ReportedPostCard({ post, isPending }: { post: ReportedPost; isPending: boolean }) {
  const showToast = useShowToast();
  const [moderatePost] = useModeratePostMutation();
  const { isRunning, runAction } = useAsyncAction(describeCommunityError);
  const isHidden = post.status === 'hidden';

  function sendDecision(decision: ModerationDecision): Promise<void> {
    return runAction(async () => {
      await moderatePost({ postId: post.id, decision }).unwrap();
      const outcome = decision === 'hide' ? 'hidden' : 'visible to everyone';
      showToast({ message: `${capitalizeText(getPostNoun(post))} is ${outcome}` });
    });
  }

  return (
    <Card>
      <PostHeader
        post={post}
        trailing={
          <Badge
            tone={isHidden ? 'neutral' : 'accent'}
            label={isHidden ? 'Hidden' : 'Still visible'}
          />
        }
      />
      <Text variant="message" selectable>
        {post.body}
      </Text>
      <ReportCounts post={post} />
      <View className="flex-row gap-2">
        <Button
          label={isHidden ? 'Restore' : 'Keep visible'}
          variant="secondary"
          isCompact
          isDisabled={isRunning}
          className="flex-1"
          onPress={() => sendDecision('restore')}
        />
        {isPending && (
          <Button
            label={isHidden ? 'Keep hidden' : 'Hide'}
            variant="destructive"
            isCompact
            isDisabled={isRunning}
            className="flex-1"
            onPress={() => sendDecision('hide')}
          />
        )}
      </View>
    </Card>
  );
}
