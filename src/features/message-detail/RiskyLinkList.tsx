import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findLinks} from '../../domain/links/findLinks';
import {AppText} from '../../shared/components/AppText';
import {SectionLabel} from '../../shared/components/SectionLabel';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {MIN_TOUCH_TARGET, radii, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

export function RiskyLinkList({links}: {links: string[]}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  if (links.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('messageDetail.riskyLinks')}</SectionLabel>
      <View style={styles.list}>
        {[...new Set(links)].map(link => (
          <RiskyLink key={link} text={link} />
        ))}
      </View>
    </>
  );
}

/** Emphasizes the host when `text` starts with it, and names the host otherwise. */
function RiskyLink({text}: {text: string}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const host = findLinks(text)[0]?.host ?? '';
  const address = text.replace(/^https?:\/\//i, '');
  const isHostVisible = address.split('/')[0]?.toLowerCase() === host;
  const hostLength = isHostVisible ? host.length : 0;

  return (
    <View accessible style={styles.link}>
      <Ban size={16} color={colors.suspicious} />
      <View style={styles.texts}>
        <AppText variant="bodySmall" numberOfLines={3}>
          <AppText variant="label">{address.slice(0, hostLength)}</AppText>
          {address.slice(hostLength)}
        </AppText>
        {host !== '' && !isHostVisible && (
          <AppText variant="detail" tone="suspicious" weight="bold">
            {t('messageDetail.realHost', {host})}
          </AppText>
        )}
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    list: {gap: spacing.sm},
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: MIN_TOUCH_TARGET - spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    texts: {flex: 1},
  });
