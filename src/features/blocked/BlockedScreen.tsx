import {useQuery} from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {EmptyState} from '../../shared/components/EmptyState';
import {ErrorState} from '../../shared/components/ErrorState';
import {LoadingState} from '../../shared/components/LoadingState';
import {RecyclingList} from '../../shared/components/RecyclingList';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {spacing} from '../../shared/theme/tokens';
import {AccessBanner} from '../common/AccessBanner';
import {useServices} from '../common/ServicesContext';
import {useAppNavigation} from '../common/useAppNavigation';
import {BlockedRow} from './BlockedRow';

export function BlockedScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('blocked.title')}
          onBack={() => navigation.goBack()}
        />
      }>
      <AccessBanner style={styles.inset} />
      <BlockedList />
    </Screen>
  );
}

function BlockedList() {
  const {t} = useTranslation();
  const {blocking} = useServices();
  const query = useQuery({
    queryKey: ['blockedThreads'],
    queryFn: blocking.listBlockedThreads,
  });

  if (query.isPending) {
    return <LoadingState />;
  }
  if (query.isError) {
    return <ErrorState onRetry={() => void query.refetch()} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={Ban}
        title={t('blocked.emptyTitle')}
        message={t('blocked.emptyMessage')}
      />
    );
  }
  return (
    <RecyclingList
      data={query.data}
      keyExtractor={thread => thread.id}
      renderItem={({item}) => <BlockedRow thread={item} />}
      ListHeaderComponent={
        <AppText variant="bodySmall" tone="neutral" style={styles.inset}>
          {t('blocked.intro')}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
