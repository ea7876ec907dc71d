import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getPostNoun, REPORT_REASON_LABELS } from '@/domain/community/posts';
import { toOptions } from '@/domain/forms/fields';
import { describeCommunityError } from '@/hooks/community/describeCommunityError';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useShowToast } from '@/hooks/useToast';
import { useReportPostMutation } from '@/lib/api/community';
import type { Post, ReportReason } from '@/lib/api/types';

function ReportSheet({ post, onClose }: { post: Post; onClose: () => void }) {
  const showToast = useShowToast();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [reportPost, { error, isError, isLoading }] = useReportPostMutation();

  async function sendReport(): Promise<void> {
    if (!reason) return;
    const result = await reportPost({ postId: post.id, reason });
    if (result.error) return;
    onClose();
    showToast({ message: 'Thank you. A moderator will review it.' });
  }

  return (
    <Sheet title={`Report this ${getPostNoun(post)}`} onClose={onClose}>
      <Text color="muted">What’s wrong with it? The author won’t see who reported it.</Text>
      <View role="radiogroup">
        {toOptions(REPORT_REASON_LABELS).map(({ value, label }) => (
          <OptionRow
            key={value}
            label={label}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      {isError && <Notice tone="negative" message={describeCommunityError(error)} />}
      <Button label="Send report" isDisabled={!reason} isLoading={isLoading} onPress={sendReport} />
    </Sheet>
  );
}

export function ReportPostButton({ post }: { post: Post }) {
  const sheet = useDisclosure();
  if (post.isReportedByViewer)
    return (
      <View className="pr-2">
        <Badge icon={Flag} label="Reported" />
      </View>
    );
  return (
    <>
      <IconButton
        icon={Flag}
        variant="plain"
        label={`Report ${getPostNoun(post)} by ${post.authorName}`}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ReportSheet post={post} onClose={sheet.close} />}
    </>
  );
}
