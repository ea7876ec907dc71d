import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { Markdown } from '@/components/markdown/Markdown';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { COUNTRIES } from '@/constants/countries';
import { formatPublicationDate, formatReadingTime } from '@/domain/learn/articles';
import { joinDetails } from '@/domain/text';
import type { ScreenProps } from '@/navigation/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { article } = route.params;
  return (
    <Screen title={article.kind === 'brief' ? 'Daily brief' : 'Guide'} hasStatusBanner={false}>
      <ScreenScroll>
        <Card className="py-5">
          <View className="flex-row flex-wrap items-center gap-2">
            {article.country && <Badge tone="primary" label={COUNTRIES[article.country].name} />}
            <Text variant="label" color="muted">
              {joinDetails(formatPublicationDate(article), formatReadingTime(article))}
            </Text>
          </View>
          <Text variant="title" role="heading">
            {article.title}
          </Text>
          <Text variant="reading" color="muted">
            {article.summary}
          </Text>
          <Divider />
          <Markdown source={article.body} variant="reading" />
        </Card>
        <Text variant="caption" color="muted" className="px-4 text-center">
          General education, not personal legal, tax or financial advice.
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
