import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ReportedPostCard } from '@/components/community/ReportedPostCard';
import { OnlineScreen } from '@/components/online/OnlineScreen';
import { PagedList } from '@/components/online/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { toOptions } from '@/domain/forms/fields';
import { useFetchReportedPostsInfiniteQuery, type ModerationQueue } from '@/lib/api/community';

const QUEUE_OPTIONS = toOptions<ModerationQueue>({ pending: 'To review', hidden: 'Hidden' });

const EMPTY_STATES: Record<ModerationQueue, { title: string; message: string }> = {
  pending: { title: 'Nothing to review', message: 'Reported posts and comments appear here.' },
  hidden: { title: 'Nothing hidden', message: 'Anything a moderator hides can be restored here.' },
};

export function ModerationScreen() {
  const [queue, setQueue] = useState<ModerationQueue>('pending');
  const query = useFetchReportedPostsInfiniteQuery(queue);

  return (
    <OnlineScreen title="Moderation" offlineMessage="Reports need a connection.">
      <PagedList
        query={query}
        subject="the reports"
        header={
          <SegmentedControl
            label="Queue"
            options={QUEUE_OPTIONS}
            value={queue}
            onChange={setQueue}
          />
        }
        renderCard={(post) => <ReportedPostCard post={post} isPending={queue === 'pending'} />}
        emptyState={<EmptyState icon={ShieldCheck} {...EMPTY_STATES[queue]} />}
      />
    </OnlineScreen>
  );
}
