import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {isWarned} from '../../domain/message';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {IconText} from '../../shared/components/IconText';
import {IconTile} from '../../shared/components/IconTile';
import {getSenderName} from '../../shared/format/senderNames';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import type {Theme} from '../../shared/theme/theme';
import {
  LIMITED_FONT_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {useAppNavigation} from '../common/useAppNavigation';
import {useDeviceState} from '../common/useDeviceState';
import {CodeBlock} from './CodeBlock';
import {isCodeActive, type CodeMessage} from './codeMessage';
import {formatExpiryHint} from './formatExpiryHint';
import {PURPOSE_ICONS} from './purposeIcons';

interface CodeCardProps {
  message: CodeMessage;
  now: number;
  /** `banner` is tinted and has a one-line heading. */
  variant?: 'row' | 'banner';
}

/** A code with its sender and expiry. Pressing the card opens the conversation. */
export function CodeCard({message, now, variant = 'row'}: CodeCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  const regionCode = useDeviceState(state => state.regionCode);
  const sender = getSenderName(message, regionCode);
  const {id: messageId, threadId, otpPurpose} = message;
  const purpose = otpPurpose && t(`verdict.purpose.${otpPurpose}`);
  const heading = purpose
    ? t('codes.senderAndPurpose', {sender, purpose})
    : sender;
  const expiryHint = formatExpiryHint(message, now);
  const icon = PURPOSE_ICONS[otpPurpose ?? 'unknown'];
  const isBanner = variant === 'banner';
  const tone = isWarned(message) ? 'suspicious' : 'otp';

  function openConversation(): void {
    navigation.navigate('Conversation', {threadId, messageId});
  }

  // The heading is the accessible control, so that Copy is not nested in a button.
  return (
    <Card tone={isBanner ? tone : undefined} style={styles.card}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={openConversation}
        style={({pressed}) => [styles.content, pressed && styles.pressed]}>
        <Pressable
          role="button"
          aria-label={`${heading}, ${expiryHint}`}
          accessibilityHint={t('codes.openConversation', {sender})}
          onPress={openConversation}
          style={({pressed}) => [
            styles.heading,
            isBanner && styles.bannerHeading,
            pressed && styles.dimmed,
          ]}>
          {isBanner ? (
            <View style={styles.titles}>
              <IconText icon={icon} text={heading} tone={tone} weight="bold" />
            </View>
          ) : (
            <>
              {!isCompact && (
                <IconTile
                  icon={icon}
                  tone={isCodeActive(message, now) ? tone : 'neutral'}
                />
              )}
              <View style={styles.titles}>
                <AppText weight="bold" numberOfLines={1}>
                  {sender}
                </AppText>
                <AppText variant="detail" tone="neutral">
                  {purpose ?? t('codes.oneTimeCode')}
                </AppText>
              </View>
            </>
          )}
          <AppText
            variant="caption"
            tone="neutral"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.expiryHint}>
            {expiryHint}
          </AppText>
        </Pressable>
        <CodeBlock message={message} now={now} />
      </Pressable>
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {padding: 0, overflow: 'hidden'},
    content: {gap: spacing.sm, padding: spacing.lg},
    pressed: {backgroundColor: colors.pressed},
    dimmed: {opacity: 0.7},
    // The negative margins keep the touch target from adding height to the card.
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: MIN_TOUCH_TARGET,
      marginVertical: -spacing.xs,
    },
    bannerHeading: {
      marginTop: -spacing.lg,
      marginBottom: -spacing.md,
      paddingVertical: spacing.md,
    },
    titles: {flex: 1},
    expiryHint: {maxWidth: '50%'},
  });
