import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { Markdown } from '@/components/markdown/Markdown';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatTimeAgo } from '@/domain/dates/formatDate';
import { useServices } from '@/hooks/useServices';
import type { AdvisorMessage } from '@/lib/api/types';

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View className="max-w-[85%] self-end rounded-2xl rounded-br-md bg-primary px-4 py-2.5">
      <Text variant="message" color="on-primary" selectable>
        {text}
      </Text>
    </View>
  );
}

export function MessageBubble({ message }: { message: AdvisorMessage }) {
  const { clock } = useServices();
  if (message.role === 'user') return <QuestionBubble text={message.text} />;
  return (
    <View className="mr-5 gap-2 rounded-2xl rounded-bl-md bg-surface p-4">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Sparkles} color="primary" size={15} />
        <Text variant="captionStrong" color="primary" className="flex-1">
          Advisor
        </Text>
        <Text variant="label" color="muted">
          {formatTimeAgo(message.createdAt, clock.getNowMs())}
        </Text>
      </View>
      <Markdown source={message.text} variant="message" />
    </View>
  );
}
