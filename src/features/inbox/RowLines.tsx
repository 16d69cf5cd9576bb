import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {spacing} from '../../shared/theme/tokens';

interface RowLinesProps {
  name: ReactNode;
  /** The markers, the time and the unread dot. */
  status: ReactNode;
  preview: ReactNode;
  /** The category chip, or the mark of a failed send. */
  badge: ReactNode;
}

/** Arranges the texts of a thread row. In the compact layout, `badge` and `status` move to a third line. */
export function RowLines({name, status, preview, badge}: RowLinesProps) {
  const isCompact = useIsCompact();

  if (isCompact) {
    return (
      <View style={styles.lines}>
        {name}
        {preview}
        <View style={[styles.line, styles.wrapping]}>
          {badge}
          {status}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <View style={styles.text}>{name}</View>
        {status}
      </View>
      <View style={styles.line}>
        <View style={styles.text}>{preview}</View>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1, gap: spacing.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrapping: {flexWrap: 'wrap'},
  text: {flex: 1},
});
