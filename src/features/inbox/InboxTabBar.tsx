import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {InboxTab} from '../../domain/thread';
import {AppText} from '../../shared/components/AppText';
import {formatCompactCount} from '../../shared/format/count';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {radii, spacing} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {useThreadCounts} from '../common/useThreadCounts';
import {TAB_ICONS} from './tabIcons';

/** Five tabs share the screen width, so their text scales less than the rest of the app. */
const TAB_TEXT_PROPS = {
  variant: 'caption',
  weight: 'bold',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
} as const;

export function InboxTabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const threadCounts = useThreadCounts('inbox');

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const tab = route.name as InboxTab;
        return (
          <TabButton
            key={route.key}
            tab={tab}
            count={threadCounts?.[tab] ?? 0}
            isSelected={index === state.index}
            onPress={() => {
              // On the selected tab, this event scrolls its list to the top.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(tab);
            }}
          />
        );
      })}
    </View>
  );
}

interface TabButtonProps {
  tab: InboxTab;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({tab, count, isSelected, onPress}: TabButtonProps) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const styles = useStyles(createStyles);
  const Icon = TAB_ICONS[tab];
  const tone = isSelected ? 'primary' : 'neutral';
  const name = t(tab === 'all' ? 'inbox.allTab' : `verdict.category.${tab}`);

  return (
    <Pressable
      role="tab"
      aria-label={t('inbox.tabLabel', {name, count})}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      {({pressed}) => (
        <>
          <View
            style={[
              styles.indicator,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}>
            <Icon size={20} color={tones[tone].color} />
            {count > 0 && (
              <AppText {...TAB_TEXT_PROPS} tone={tone} style={styles.count}>
                {formatCompactCount(count)}
              </AppText>
            )}
          </View>
          <AppText {...TAB_TEXT_PROPS} tone={tone}>
            {name}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
    indicator: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      width: '92%',
      maxWidth: 64,
      minHeight: 32,
      borderRadius: radii.pill,
    },
    selected: {backgroundColor: colors.otpContainer},
    pressed: {backgroundColor: colors.pressed},
    count: {flexShrink: 1},
  });
