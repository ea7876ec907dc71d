import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { CardGap, ScreenScroll } from '@/components/layout/ScreenContent';
import { QueryFallback } from '@/components/online/QueryFallback';
import type { AdvisorChat } from '@/hooks/advisor/useAdvisorChat';
import { useFetchAdvisorMessagesQuery } from '@/lib/api/advisor';
import type { AdvisorMessage } from '@/lib/api/types';
import { MessageBubble } from './MessageBubble';
import { PendingQuestion } from './PendingQuestion';
import { SuggestedQuestions } from './SuggestedQuestions';

const BOTTOM_ANCHOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function Conversation({ chat }: { chat: AdvisorChat }) {
  const { data: messages, ...query } = useFetchAdvisorMessagesQuery();
  const listRef = useRef<FlashListRef<AdvisorMessage>>(null);

  useEffect(() => {
    listRef.current?.scrollToEnd();
  }, [chat.errorMessage, chat.pendingQuestion]);

  if (!messages?.length) {
    return (
      <ScreenScroll>
        {!messages && <QueryFallback query={query} subject="your conversation" />}
        {messages && !chat.pendingQuestion && <SuggestedQuestions onAsk={chat.askQuestion} />}
        <PendingQuestion {...chat} />
      </ScreenScroll>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      renderItem={({ item }) => <MessageBubble message={item} />}
      ItemSeparatorComponent={CardGap}
      ListFooterComponent={<PendingQuestion {...chat} />}
      maintainVisibleContentPosition={BOTTOM_ANCHOR}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
