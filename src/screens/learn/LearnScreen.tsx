import { useMemo, useState } from 'react';
import { ScreenList } from '@/components/layout/ScreenContent';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { BriefCard } from '@/components/learn/BriefCard';
import { LearnEmptyState } from '@/components/learn/LearnEmptyState';
import { OnlineScreen } from '@/components/online/OnlineScreen';
import { QueryFallback } from '@/components/online/QueryFallback';
import { ListCardSlice } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { toOptions } from '@/domain/forms/fields';
import { searchArticles } from '@/domain/learn/articles';
import { useArticles } from '@/hooks/learn/useArticles';
import type { Article } from '@/lib/api/types';

const KIND_OPTIONS = toOptions<Article['kind']>({ learn: 'Guides', brief: 'Earlier briefs' });

export function LearnScreen() {
  const { articles, latestBrief, ...query } = useArticles();
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<Article['kind']>('learn');
  const isSearching = searchText !== '';

  const rows = useMemo(() => {
    if (!articles) return [];
    if (searchText) return searchArticles(articles, searchText);
    return articles.filter((article) => article.kind === kind && article !== latestBrief);
  }, [articles, kind, latestBrief, searchText]);

  return (
    <OnlineScreen
      title="Learn"
      offlineMessage={articles ? 'Showing saved reading.' : 'Nothing is saved here yet.'}
    >
      <ScreenList
        data={rows}
        keyExtractor={({ id }) => id}
        refreshContent={query.refetch}
        header={
          articles && (
            <>
              <SearchField
                label="Search guides and briefs"
                query={searchText}
                onSearch={setSearchText}
              />
              {!isSearching && latestBrief && <BriefCard brief={latestBrief} hasArtwork />}
              {!isSearching && (
                <SegmentedControl
                  label="Show"
                  options={KIND_OPTIONS}
                  value={kind}
                  onChange={setKind}
                />
              )}
            </>
          )
        }
        renderItem={({ item, index }) => (
          <ListCardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
            <ArticleRow article={item} />
          </ListCardSlice>
        )}
        ListEmptyComponent={
          articles ? (
            <LearnEmptyState isSearching={isSearching} onShowAll={() => setSearchText('')} />
          ) : (
            <QueryFallback query={query} subject="the guides" />
          )
        }
      />
    </OnlineScreen>
  );
}
