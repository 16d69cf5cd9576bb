import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useIsCompact} from '../hooks/useIsCompact';
import type {Tone} from '../theme/theme';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

export interface FeatureRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail: string;
  maxDetailLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon with a title and a detail text, announced as one element. */
export function FeatureRow({
  icon,
  tone,
  title,
  detail,
  maxDetailLineCount,
  style,
}: FeatureRowProps) {
  const isCompact = useIsCompact();
  return (
    <View accessible style={[styles.row, style]}>
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText
          variant="detail"
          tone="neutral"
          numberOfLines={maxDetailLineCount}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});
