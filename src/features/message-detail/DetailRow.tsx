import {StyleSheet} from 'react-native';
import {
  FeatureRow,
  type FeatureRowProps,
} from '../../shared/components/FeatureRow';
import {spacing} from '../../shared/theme/tokens';

/** The detail can quote a message, whose length is unbounded. */
const MAX_DETAIL_LINE_COUNT = 4;

type DetailRowProps = Pick<
  FeatureRowProps,
  'icon' | 'tone' | 'title' | 'detail'
>;

export function DetailRow(props: DetailRowProps) {
  return (
    <FeatureRow
      {...props}
      maxDetailLineCount={MAX_DETAIL_LINE_COUNT}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', paddingVertical: spacing.xs + 2},
});
