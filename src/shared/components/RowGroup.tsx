import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Theme} from '../theme/theme';
import {spacing} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import {Card} from './Card';

interface RowGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its direct children. */
export function RowGroup({children, style}: RowGroupProps) {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    group: {padding: 0, overflow: 'hidden'},
    divider: {
      height: 1,
      marginHorizontal: spacing.lg,
      backgroundColor: colors.border,
    },
  });
