import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSection } from '@/components/ui/Section';
import { listSuggestedQuestions } from '@/domain/advisor/questions';
import { isHeld } from '@/domain/portfolio/figures';
import { useCountry } from '@/hooks/account/useProfile';
import { useRecords } from '@/hooks/records/useRecords';

export function SuggestedQuestions({ onAsk }: { onAsk: (question: string) => void }) {
  const { vocabulary } = useCountry();
  const hasProperties = useRecords('properties').some(isHeld);
  return (
    <View className="gap-4">
      <EmptyState
        icon={Sparkles}
        title="What would you like to know?"
        message="Ask about your figures, financing or ownership structures."
      />
      <MenuSection title="Try asking">
        <ListCard>
          {listSuggestedQuestions(vocabulary, hasProperties).map((question) => (
            <ListRow key={question} title={question} onPress={() => onAsk(question)} />
          ))}
        </ListCard>
      </MenuSection>
    </View>
  );
}
