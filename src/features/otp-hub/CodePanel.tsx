import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Card} from '../../shared/components/Card';
import {IconText} from '../../shared/components/IconText';
import {radii, spacing} from '../../shared/theme/tokens';
import {CodeBlock} from './CodeBlock';
import type {CodeMessage} from './codeMessage';
import {PURPOSE_ICONS} from './purposeIcons';

interface CodePanelProps {
  message: CodeMessage;
  style?: StyleProp<ViewStyle>;
}

/** The code of a message whose sender is already on screen. */
export function CodePanel({message, style}: CodePanelProps) {
  const {t} = useTranslation();
  const {otpPurpose} = message;
  return (
    <Card tone="otp" style={[styles.panel, style]}>
      {otpPurpose && (
        <IconText
          icon={PURPOSE_ICONS[otpPurpose]}
          text={t(`verdict.purpose.${otpPurpose}`)}
          tone="otp"
          weight="bold"
        />
      )}
      <CodeBlock message={message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.xs, padding: spacing.md, borderRadius: radii.md},
});
