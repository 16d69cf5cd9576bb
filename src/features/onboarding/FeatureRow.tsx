import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {IconTile} from '../../shared/components/IconTile';
import type {Tone} from '../../shared/theme/theme';
import {spacing} from '../../shared/theme/tokens';

interface FeatureRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail: string;
}

export function FeatureRow({icon, tone, title, detail}: FeatureRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="detail" tone="neutral">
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
