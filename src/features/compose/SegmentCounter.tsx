import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {countSegments, MAX_BODY_LENGTH} from '../../domain/sms/countSegments';
import {AppText} from '../../shared/components/AppText';
import {spacing} from '../../shared/theme/tokens';

export function SegmentCounter({body}: {body: string}) {
  const {t} = useTranslation();
  if (body === '') {
    return null;
  }
  if (body.length > MAX_BODY_LENGTH) {
    return (
      <AppText
        role="alert"
        variant="caption"
        weight="bold"
        tone="suspicious"
        style={styles.counter}>
        {t('compose.overLimit', {count: body.length - MAX_BODY_LENGTH})}
      </AppText>
    );
  }
  const {segmentCount, remainingCharacters} = countSegments(body);
  return (
    <AppText variant="caption" tone="neutral" style={styles.counter}>
      {t('compose.segments', {
        count: segmentCount,
        remaining: remainingCharacters,
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignSelf: 'flex-end',
    paddingBottom: spacing.xs + 2,
    paddingEnd: spacing.xs,
    fontVariant: ['tabular-nums'],
  },
});
