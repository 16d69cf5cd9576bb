import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Avatar} from '../../shared/components/Avatar';
import {Card} from '../../shared/components/Card';
import {CategoryChip} from '../../shared/components/CategoryChip';
import {CATEGORY_ICONS} from '../../shared/components/categoryIcons';
import {CodeText} from '../../shared/components/CodeText';
import {FadeInView} from '../../shared/components/FadeInView';
import {Hero} from '../../shared/components/Hero';
import {IconTile} from '../../shared/components/IconTile';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {spacing} from '../../shared/theme/tokens';

const EXAMPLE_CODE = '482913';
const TILE_SIZE = 40;
const STAGGER_MS = 120;

/** In a shorter window, all three cards would push the disclaimer out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 740;

export function OnboardingIllustration() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const isFullSize = height / fontScale >= MIN_FULL_SIZE_WINDOW_HEIGHT;
  const contactName = t('onboarding.illustration.contactName');
  return (
    <Hero>
      <View aria-hidden style={styles.cards}>
        <FadeInView>
          <Card style={[styles.card, styles.codeCard]}>
            <IconTile
              icon={CATEGORY_ICONS.otp}
              size={TILE_SIZE}
              shape="circle"
            />
            <CodeText
              allowFontScaling={false}
              code={EXAMPLE_CODE}
              size="small"
              style={styles.texts}
            />
            <Copy size={20} color={colors.primary} />
          </Card>
        </FadeInView>
        {isFullSize && (
          <>
            <FadeInView delayMs={STAGGER_MS}>
              <Card style={[styles.card, styles.scamCard]}>
                <IconTile
                  icon={CATEGORY_ICONS.suspicious}
                  tone="suspicious"
                  size={TILE_SIZE}
                  shape="circle"
                />
                <Caption
                  title={t('onboarding.illustration.scamTitle')}
                  detail={t('onboarding.illustration.scamDetail')}
                />
              </Card>
            </FadeInView>
            <FadeInView delayMs={2 * STAGGER_MS}>
              <Card style={[styles.card, styles.safeCard]}>
                <Avatar name={contactName} tone="safe" size={TILE_SIZE} />
                <Caption
                  title={contactName}
                  detail={t('onboarding.illustration.contactMessage')}
                />
                <CategoryChip category="safe" />
              </Card>
            </FadeInView>
          </>
        )}
      </View>
    </Hero>
  );
}

function Caption({title, detail}: {title: string; detail: string}) {
  return (
    <View style={styles.texts}>
      <AppText variant="label" allowFontScaling={false} numberOfLines={1}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        tone="neutral"
        allowFontScaling={false}
        numberOfLines={1}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {alignSelf: 'center', width: '100%', maxWidth: 300, gap: spacing.sm},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: 246,
    maxWidth: '100%',
    padding: spacing.md,
    boxShadow: '0px 8px 20px rgba(5, 103, 219, 0.14)',
  },
  codeCard: {transform: [{rotate: '-3deg'}]},
  scamCard: {alignSelf: 'flex-end', transform: [{rotate: '2deg'}]},
  safeCard: {transform: [{rotate: '-1deg'}]},
  texts: {flex: 1},
});
