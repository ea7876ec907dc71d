import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QUESTION_TEXTS } from '@/domain/imports/questions';
import type { RequestPreview } from '@/hooks/imports/useImportPreview';
import type { ImportQuestion } from '@/lib/api/types';

interface QuestionStepProps extends Pick<ImportQuestion, 'value' | 'candidates'> {
  cause: keyof typeof QUESTION_TEXTS;
  onAnswer: RequestPreview;
}

export function QuestionStep({ cause, value, candidates, onAnswer }: QuestionStepProps) {
  const { toMapping, getTitle, message, answerLabels, formatReading } = QUESTION_TEXTS[cause];
  return (
    <Screen title="Import" isModal>
      <ScreenScroll>
        <EmptyState icon={FileQuestionMark} title={getTitle(value)} message={message} />
        <ListCard>
          {Object.entries(candidates).map(([answer, reading]) => (
            <ListRow
              key={answer}
              title={formatReading(reading)}
              detail={answerLabels[answer]}
              onPress={() => onAnswer(toMapping(answer))}
            />
          ))}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
