import { ActivityIndicator, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { AdvisorChat } from '@/hooks/advisor/useAdvisorChat';
import { useTheme } from '@/hooks/useTheme';
import { QuestionBubble } from './MessageBubble';

export function PendingQuestion({ pendingQuestion, errorMessage, askQuestion }: AdvisorChat) {
  const { palette } = useTheme();
  if (!pendingQuestion) return null;
  return (
    <View className="gap-3 pt-3">
      <QuestionBubble text={pendingQuestion} />
      {errorMessage ? (
        <Notice
          tone="negative"
          message={errorMessage}
          action={{ label: 'Retry', onPress: () => askQuestion(pendingQuestion) }}
        />
      ) : (
        <View
          aria-live="polite"
          className="flex-row items-center gap-2.5 self-start rounded-2xl rounded-bl-md bg-surface px-4 py-3"
        >
          <ActivityIndicator color={palette.primary} />
          <Text color="muted">Thinking…</Text>
        </View>
      )}
    </View>
  );
}
