import { Pressable, View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePortfolioSummary } from '@/hooks/advisor/usePortfolioSummary';
import { useDisclosure } from '@/hooks/useDisclosure';

function SummaryParagraph({ paragraph }: { paragraph: string }) {
  const [heading, ...lines] = paragraph.split('\n');
  const rows = lines.map((line) => line.split(': '));
  return (
    <View className="gap-1 rounded-xl bg-inset p-3">
      <Text variant="bodyStrong">{heading}</Text>
      {rows.map(([label, value]) => (
        <View key={label} accessible className="flex-row justify-between gap-3">
          <Text variant="caption" color="muted" className="shrink">
            {label}
          </Text>
          <Text variant="captionMedium" className="shrink text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Shows the summary that is sent with each question. */
export function SummaryButton() {
  const sheet = useDisclosure();
  const summary = usePortfolioSummary();
  return (
    <>
      <Pressable
        role="button"
        onPress={sheet.open}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Text variant="captionStrong" color="primary">
          What’s shared
        </Text>
      </Pressable>
      {sheet.isOpen && (
        <Sheet title="What the advisor sees" onClose={sheet.close}>
          <Text color="muted">
            Each question goes to an AI model with your country, your recent messages and this
            summary. Banking details, contacts and documents are never included.
          </Text>
          {summary.split('\n\n').map((paragraph, index) => (
            <SummaryParagraph key={index} paragraph={paragraph} />
          ))}
        </Sheet>
      )}
    </>
  );
}
