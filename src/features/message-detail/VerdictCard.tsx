import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getConfidence, type Message} from '../../domain/message';
import {MAX_RISK_SCORE} from '../../domain/verdict';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {CATEGORY_ICONS} from '../../shared/components/categoryIcons';
import {IconText} from '../../shared/components/IconText';
import {IconTile} from '../../shared/components/IconTile';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {spacing} from '../../shared/theme/tokens';

const SOURCE_ICONS = {
  local: Smartphone,
  cloud: Cloud,
  user: UserCheck,
  trusted: UserCheck,
};

/** At larger sizes the confidence would leave no width for the category. */
const MAX_CONFIDENCE_FONT_SCALE = 1.2;

interface VerdictCardProps {
  message: Message;
  onUndoOverride: () => void;
}

export function VerdictCard({message, onUndoOverride}: VerdictCardProps) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const isCompact = useIsCompact();
  const {displayedCategory: category} = message;
  const isOverridden = message.userOverride !== null;
  const isTrusted = !isOverridden && category !== message.category;
  const source = isTrusted ? 'trusted' : message.categorySource;
  // The confidence describes the classifier's category, so an override or trust hides it.
  const hasConfidence = !isOverridden && !isTrusted;
  const confidence = getConfidence(message);
  const sourceLine = (
    <IconText
      icon={SOURCE_ICONS[source]}
      text={t(`messageDetail.source.${source}`)}
    />
  );

  return (
    <Card style={[styles.card, {borderColor: tones[category].color}]}>
      <View style={styles.row}>
        <IconTile
          icon={CATEGORY_ICONS[category]}
          tone={category}
          size={isCompact ? 32 : 48}
          shape="circle"
        />
        <View style={styles.fill}>
          <AppText
            role="heading"
            variant="headline"
            tone={category}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {t(`verdict.category.${category}`)}
          </AppText>
          {!isCompact && sourceLine}
        </View>
        {hasConfidence && (
          <View accessible style={styles.confidence}>
            <AppText
              variant="headline"
              maxFontSizeMultiplier={MAX_CONFIDENCE_FONT_SCALE}>
              {confidence}
            </AppText>
            <AppText
              variant="caption"
              tone="neutral"
              maxFontSizeMultiplier={MAX_CONFIDENCE_FONT_SCALE}>
              {t('messageDetail.confidence')}
            </AppText>
          </View>
        )}
      </View>
      {isCompact && sourceLine}
      {isOverridden && (
        <View style={[styles.row, styles.override]}>
          <AppText variant="detail" tone="neutral" style={styles.fill}>
            {t('messageDetail.originalVerdict', {
              category: t(`verdict.category.${message.category}`),
            })}
          </AppText>
          <Button
            variant="text"
            label={t('common.undo')}
            aria-label={t('messageDetail.undoOverride')}
            onPress={onUndoOverride}
          />
        </View>
      )}
      {hasConfidence && (
        <ProgressBar
          progress={confidence / MAX_RISK_SCORE}
          tone={category}
          label={t('messageDetail.confidenceLabel')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, borderWidth: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  confidence: {alignItems: 'flex-end'},
  override: {marginVertical: -spacing.sm, marginEnd: -spacing.sm},
});
