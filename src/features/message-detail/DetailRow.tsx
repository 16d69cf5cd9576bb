import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {IconTile} from '../../shared/components/IconTile';
import type {Tone} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';

interface DetailRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
}

export function DetailRow({icon, tone, title, detail}: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="detail" tone="neutral" numberOfLines={4}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + 2,
  },
  texts: {flex: 1},
});
