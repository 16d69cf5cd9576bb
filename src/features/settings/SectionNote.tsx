import {StyleSheet} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {spacing} from '../../shared/theme/tokens';

/** The small print below a settings card. */
export function SectionNote({children}: {children: string}) {
  return (
    <AppText variant="detail" tone="neutral" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: {paddingTop: spacing.sm, paddingHorizontal: spacing.xs},
});
