import Inbox from 'lucide-react-native/icons/inbox';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CATEGORIES} from '../../domain/verdict';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {CATEGORY_ICONS} from '../../shared/components/categoryIcons';
import {ErrorState} from '../../shared/components/ErrorState';
import {Hero} from '../../shared/components/Hero';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {Screen} from '../../shared/components/Screen';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {formatCount} from '../../shared/format/count';
import {spacing} from '../../shared/theme/tokens';
import {ImportProgressBar} from '../common/ImportProgressBar';
import {useServices} from '../common/ServicesContext';
import {useImportProgress} from '../common/useImportProgress';
import {useThreadCounts} from '../common/useThreadCounts';

export function ImportScreen({onOpenInbox}: {onOpenInbox: () => void}) {
  const {t} = useTranslation();
  const {device, sync} = useServices();
  const {status, importedCount, totalCount} = useImportProgress(
    progress => progress,
  );
  const threadCounts = useThreadCounts('inbox');
  const hasFailed = status === 'failed';

  // A notification tap or an sms: link does not wait for the import.
  useEffect(() => device.onLaunchRequest(onOpenInbox), [device, onOpenInbox]);

  const footer = (
    <Button
      size="large"
      variant={hasFailed ? 'outlined' : 'filled'}
      label={t('onboarding.import.openInbox')}
      disabled={importedCount === 0 && !hasFailed}
      onPress={onOpenInbox}
      style={styles.footer}
    />
  );

  if (hasFailed) {
    return (
      <Screen footer={footer}>
        <ErrorState
          title={t('onboarding.import.failedTitle')}
          message={t('onboarding.import.failedMessage')}
          onRetry={() => void sync.syncMessages()}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable footer={footer}>
      <Hero style={styles.hero}>
        <IconTile icon={Inbox} size={48} isFilled />
        <View style={styles.texts}>
          <AppText role="heading" variant="headline">
            {t('onboarding.import.title')}
          </AppText>
          <AppText variant="bodySmall" tone="neutral">
            {t('onboarding.import.detail')}
          </AppText>
        </View>
        <ImportProgressBar style={styles.progressBar} />
        <AppText variant="label" tone="primary" style={styles.count}>
          {totalCount === 0
            ? t('onboarding.import.preparing')
            : t('onboarding.import.progress', {importedCount, totalCount})}
        </AppText>
      </Hero>
      <SectionLabel>{t('onboarding.import.threadCounts')}</SectionLabel>
      <RowGroup>
        {CATEGORIES.map(category => (
          <ListRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            tone={category}
            title={t(`verdict.category.${category}`)}
            value={formatCount(threadCounts?.[category] ?? 0)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {gap: spacing.md, marginTop: spacing.md, marginBottom: spacing.xs},
  texts: {gap: spacing.xs},
  progressBar: {height: 8, marginTop: spacing.md},
  count: {fontVariant: ['tabular-nums']},
  footer: {margin: spacing.lg},
});
