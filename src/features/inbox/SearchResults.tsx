import {useIsFocused} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Cursor} from '../../database/paging';
import {getSearchTerms} from '../../domain/text/searchTerms';
import type {ThreadSummary} from '../../domain/thread';
import {EmptyState} from '../../shared/components/EmptyState';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {RecyclingList} from '../../shared/components/RecyclingList';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {useDebouncedValue} from '../../shared/hooks/useDebouncedValue';
import {spacing} from '../../shared/theme/tokens';
import {useServices} from '../common/ServicesContext';
import {usePagedQuery} from '../common/usePagedQuery';
import {ThreadRow} from './ThreadRow';
import {useToday} from './useToday';

const DEBOUNCE_DELAY_MS = 120;

type Section = 'senders' | 'messages';

/** A section's heading has no `summary`. */
interface ResultItem {
  section: Section;
  summary?: ThreadSummary;
}

function buildSection(
  section: Section,
  summaries: ThreadSummary[],
): ResultItem[] {
  return summaries.length === 0
    ? []
    : [{section}, ...summaries.map(summary => ({section, summary}))];
}

export function SearchResults({query}: {query: string}) {
  const {t} = useTranslation();
  const {search} = useServices();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  // A search can scan every message, which would delay the screen that covers it.
  const isFocused = useIsFocused();
  const senders = useQuery({
    queryKey: ['searchThreads', debouncedQuery],
    queryFn: () => search.searchThreads(debouncedQuery),
    placeholderData: keepPreviousData,
    enabled: isFocused,
  });
  const messages = usePagedQuery(
    ['searchMessages', debouncedQuery],
    (cursor: Cursor | null) => search.searchMessages(debouncedQuery, cursor),
    {isEnabled: isFocused},
  );
  const searchTerms = getSearchTerms(debouncedQuery);
  const items = [
    ...buildSection('senders', senders.data ?? []),
    ...buildSection('messages', messages.items),
  ];

  // A new query starts at the top of its results.
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [debouncedQuery]);

  function handleScroll() {
    const firstMessageIndex = items.length - messages.items.length;
    const visibleIndex = listRef.current?.getFirstVisibleIndex() ?? 0;
    messages.setVisibleIndex(visibleIndex - firstMessageIndex);
  }

  function retry() {
    void senders.refetch();
    messages.retry();
  }

  if (senders.isError || messages.status === 'error') {
    return <ErrorState onRetry={retry} />;
  }
  if (items.length === 0) {
    return senders.isPending || messages.status === 'pending' ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('inbox.search.emptyTitle')}
        message={t('inbox.search.emptyMessage')}
      />
    );
  }
  return (
    <RecyclingList
      ref={listRef}
      data={items}
      keyExtractor={({section, summary}) =>
        `${section}:${summary?.message.id ?? 'heading'}`
      }
      getItemType={({summary}) => (summary ? 'row' : 'heading')}
      renderItem={({item: {section, summary}}) =>
        summary ? (
          <ThreadRow
            summary={summary}
            today={today}
            searchTerms={searchTerms}
          />
        ) : (
          <SectionLabel style={styles.heading}>
            {t(`inbox.search.${section}`)}
          </SectionLabel>
        )
      }
      // When many rows of unequal height leave at once, a pooled cell can keep an index
      // past the end, and FlashList throws: github.com/Shopify/flash-list/issues/2440.
      maxItemsInRecyclePool={0}
      onScroll={handleScroll}
      onEndReached={messages.loadNextPage}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: insets.bottom}}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
