import { View } from 'react-native';
import { Conversation } from '@/components/advisor/Conversation';
import { SummaryButton } from '@/components/advisor/SummaryButton';
import { Composer } from '@/components/online/Composer';
import { OnlineScreen } from '@/components/online/OnlineScreen';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeUsage, MAX_QUESTION_LENGTH } from '@/domain/advisor/questions';
import { useAdvisorChat } from '@/hooks/advisor/useAdvisorChat';
import { useHasWriteAccess } from '@/hooks/subscription/useWriteAccess';
import { useFetchAdvisorUsageQuery } from '@/lib/api/advisor';

const DISCLAIMER =
  'AI answers may be wrong and aren’t personal legal, tax or financial advice. Check with a qualified local professional.';

export function AdvisorScreen() {
  const chat = useAdvisorChat();
  const hasWriteAccess = useHasWriteAccess();
  const { data: usage } = useFetchAdvisorUsageQuery();

  return (
    <OnlineScreen title="Advisor" offlineMessage="Reconnect to ask a question.">
      <View className="px-4 pb-3">
        <Notice tone="accent" message={DISCLAIMER} />
      </View>
      <Conversation chat={chat} />
      <Composer
        label="Ask a question"
        subscribeLabel="Subscribe to ask"
        maxLength={MAX_QUESTION_LENGTH}
        isSendDisabled={chat.isAsking}
        hasUnsentText={chat.errorMessage !== null}
        onSend={chat.askQuestion}
      >
        <View className="-mb-2 -mt-3 flex-row items-center gap-2">
          <Text variant="label" color="muted" className="flex-1">
            {usage && hasWriteAccess && describeUsage(usage)}
          </Text>
          <SummaryButton />
        </View>
      </Composer>
    </OnlineScreen>
  );
}
