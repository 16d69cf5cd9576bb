import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isWarned} from '../../domain/message';
import {getOtpExpiry} from '../../domain/otp/otpExpiry';
import {Button} from '../../shared/components/Button';
import {CodeText} from '../../shared/components/CodeText';
import {IconButton} from '../../shared/components/IconButton';
import {IconText} from '../../shared/components/IconText';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {spellCode} from '../../shared/format/code';
import {getCodeGuidance} from '../../shared/format/getCodeGuidance';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {spacing} from '../../shared/theme/tokens';
import {isCodeActive, type CodeMessage} from './codeMessage';
import {useCopyCode} from './useCopyCode';

interface CodeBlockProps {
  message: CodeMessage;
  /** When given, an active code shows its remaining time and an expired one is greyed out. */
  now?: number;
}

/** A code with its Copy button and sharing guidance. */
export function CodeBlock({message, now}: CodeBlockProps) {
  const {t} = useTranslation();
  const copyCode = useCopyCode();
  const isCompact = useIsCompact();
  const {otpCode} = message;
  const {expiresAt, durationMs} = getOtpExpiry(message);
  const isExpired = now !== undefined && !isCodeActive(message, now);
  const guidance = getCodeGuidance(message);
  const copyLabel = t('codes.copyCode', {code: spellCode(otpCode)});

  return (
    <View style={styles.block}>
      <View style={styles.codeRow}>
        {isExpired ? (
          <>
            <CodeText code={otpCode} size="small" tone="neutral" />
            <View style={styles.expiredCopy}>
              <IconButton
                icon={Copy}
                tone="neutral"
                label={copyLabel}
                onPress={() => copyCode(otpCode)}
              />
            </View>
          </>
        ) : (
          <>
            <CodeText code={otpCode} />
            <Button
              icon={Copy}
              label={t('common.copy')}
              aria-label={copyLabel}
              onPress={() => copyCode(otpCode)}
              style={isCompact ? styles.fullWidthCopy : styles.copy}
            />
          </>
        )}
      </View>
      {now !== undefined && !isExpired && (
        <ProgressBar
          progress={(expiresAt - now) / durationMs}
          label={t('codes.expiry.label')}
          style={styles.progress}
        />
      )}
      {(guidance.isAlert || !isExpired) && (
        <IconText
          icon={isWarned(message) ? TriangleAlert : Lock}
          text={guidance.text}
          tone={guidance.isAlert ? 'suspicious' : 'neutral'}
          weight={guidance.isAlert ? 'bold' : 'regular'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: spacing.sm},
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  copy: {marginStart: 'auto'},
  fullWidthCopy: {width: '100%'},
  // Aligns the icon, not its touch target, with the edge of the card.
  expiredCopy: {marginVertical: -spacing.sm, marginEnd: -spacing.md},
  progress: {marginVertical: spacing.xs},
});
