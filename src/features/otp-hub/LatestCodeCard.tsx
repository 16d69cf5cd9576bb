import {StyleSheet} from 'react-native';
import {FadeInView} from '../../shared/components/FadeInView';
import {spacing} from '../../shared/theme/tokens';
import {CodeCard} from './CodeCard';
import {isCodeActive} from './codeMessage';
import {useRecentCodes} from './useRecentCodes';

/** Shows the newest unexpired code, or nothing when there is none. */
export function LatestCodeCard() {
  const {codes, now} = useRecentCodes();
  const message = codes.find(code => isCodeActive(code, now));
  if (!message) {
    return null;
  }
  return (
    <FadeInView key={message.id} style={styles.container}>
      <CodeCard variant="banner" message={message} now={now} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
