import type {FlashListRef} from '@shopify/flash-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../navigation/routes';
import {EmptyState} from '../../shared/components/EmptyState';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {RecyclingList} from '../../shared/components/RecyclingList';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {spacing} from '../../shared/theme/tokens';
import {buildHubItems, type HubItem} from './buildHubItems';
import {CodeCard} from './CodeCard';
import {useRecentCodes} from './useRecentCodes';

export function OtpHubScreen({navigation}: ScreenProps<'OtpHub'>) {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('codes.title')}
          subtitle={t('codes.subtitle')}
          onBack={() => navigation.goBack()}
        />
      }>
      <CodeList />
    </Screen>
  );
}

function CodeList() {
  const {t} = useTranslation();
  const {codes, now, status, retry, loadNextPage, setVisibleIndex} =
    useRecentCodes();
  const listRef = useRef<FlashListRef<HubItem>>(null);

  if (status === 'pending') {
    return <LoadingState />;
  }
  if (status === 'error') {
    return <ErrorState onRetry={retry} />;
  }
  const items = buildHubItems(codes, now);
  if (items.length === 0) {
    return (
      <EmptyState
        icon={KeyRound}
        title={t('codes.emptyTitle')}
        message={t('codes.emptyMessage')}
      />
    );
  }
  return (
    <RecyclingList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{disabled: true}}
      onScroll={() =>
        setVisibleIndex(listRef.current?.getFirstVisibleIndex() ?? 0)
      }
      onEndReached={loadNextPage}
      contentContainerStyle={styles.list}
      renderItem={({item}) =>
        item.type === 'heading' ? (
          <SectionLabel style={styles.heading}>
            {t(`codes.${item.key}`)}
          </SectionLabel>
        ) : (
          <View style={styles.row}>
            <CodeCard message={item.message} now={now} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  heading: {paddingTop: spacing.sm},
  row: {paddingBottom: spacing.md},
});
