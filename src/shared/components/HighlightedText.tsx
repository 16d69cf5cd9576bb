import type {ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {Theme} from '../theme/theme';
import {fontWeights} from '../theme/tokens';
import {useStyles} from '../theme/useStyles';
import {AppText, type AppTextProps} from './AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** UTF-16 offsets into `text`, `end` exclusive. They may overlap and be in any order. */
  ranges: readonly {start: number; end: number}[];
}

export function HighlightedText({
  text,
  ranges,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles(createStyles);
  const segments: ReactNode[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const start = Math.max(range.start, offset);
    if (range.end > start) {
      segments.push(
        text.slice(offset, start),
        <Text key={start} style={styles.highlight}>
          {text.slice(start, range.end)}
        </Text>,
      );
      offset = range.end;
    }
  }
  segments.push(text.slice(offset));
  return <AppText {...textProps}>{segments}</AppText>;
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    highlight: {
      color: colors.textPrimary,
      backgroundColor: colors.reviewContainer,
      fontWeight: fontWeights.bold,
    },
  });
