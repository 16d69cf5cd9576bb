import Eye from 'lucide-react-native/icons/eye';
import ImageOff from 'lucide-react-native/icons/image-off';
import Library from 'lucide-react-native/icons/library';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {APP_VERSION} from '../../config/appVersion';
import {AppText} from '../../shared/components/AppText';
import {Hero} from '../../shared/components/Hero';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {spacing} from '../../shared/theme/tokens';
import {SectionNote} from './SectionNote';
import {SettingsPage} from './SettingsPage';

const DATASET_LICENSES = ['ccBy', 'mit'] as const;

export function AboutScreen() {
  const {t} = useTranslation();
  return (
    <SettingsPage title={t('settings.about.title')}>
      <Hero style={styles.hero}>
        <IconTile icon={ShieldCheck} size={64} shape="circle" isFilled />
        <AppText role="heading" variant="headline">
          {t('common.appName')}
        </AppText>
        <AppText variant="bodySmall" tone="neutral" align="center">
          {t('settings.about.tagline')}
        </AppText>
        <AppText variant="label" tone="primary">
          {t('settings.about.version', {version: APP_VERSION})}
        </AppText>
      </Hero>

      <SectionLabel>{t('settings.about.goodToKnow')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Eye}
          tone="review"
          title={t('settings.about.disclaimerTitle')}
          detail={t('settings.about.disclaimer')}
        />
        <ListRow
          icon={MessageSquareOff}
          title={t('onboarding.limitations.rcs.title')}
          detail={t('onboarding.limitations.rcs.detail')}
        />
        <ListRow
          icon={ImageOff}
          title={t('onboarding.limitations.pictures.title')}
          detail={t('onboarding.limitations.pictures.detail')}
        />
      </RowGroup>

      <SectionLabel>{t('settings.about.credits')}</SectionLabel>
      <RowGroup>
        {DATASET_LICENSES.map(license => (
          <ListRow
            key={license}
            icon={Library}
            title={t(`settings.about.datasets.${license}.title`)}
            detail={t(`settings.about.datasets.${license}.authors`)}
          />
        ))}
      </RowGroup>
      <SectionNote>{t('settings.about.creditsNote')}</SectionNote>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm},
});
