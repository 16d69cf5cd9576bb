import CardSim from 'lucide-react-native/icons/card-sim';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Sim} from '../../native/NativeTextwardSms';
import {AppText} from '../../shared/components/AppText';
import {Dialog} from '../../shared/components/Dialog';
import {IconTile} from '../../shared/components/IconTile';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {
  LIMITED_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';

interface SimPickerProps {
  sims: Sim[];
  selectedSim: Sim;
  onSelect: (subscriptionId: number) => void;
}

export function SimPicker({sims, selectedSim, onSelect}: SimPickerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const slotNumber = selectedSim.slotIndex + 1;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('compose.sim.change', {
          slotNumber,
          name: selectedSim.displayName,
        })}
        onPress={() => setIsOpen(true)}
        style={({pressed}) => [styles.button, pressed && styles.pressed]}>
        <CardSim size={20} color={colors.primary} />
        <AppText
          variant="label"
          tone="primary"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {slotNumber}
        </AppText>
      </Pressable>
      <Dialog
        isVisible={isOpen}
        title={t('compose.sim.title')}
        confirmLabel={t('common.close')}
        cancelLabel={null}
        onConfirm={() => setIsOpen(false)}
        onCancel={() => setIsOpen(false)}>
        <View role="radiogroup">
          {sims.map(sim => (
            <SimOption
              key={sim.subscriptionId}
              sim={sim}
              isSelected={sim === selectedSim}
              onPress={() => {
                setIsOpen(false);
                onSelect(sim.subscriptionId);
              }}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
}

interface SimOptionProps {
  sim: Sim;
  isSelected: boolean;
  onPress: () => void;
}

function SimOption({sim, isSelected, onPress}: SimOptionProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const slotName = t('common.sim', {slotNumber: sim.slotIndex + 1});
  return (
    <Pressable
      role="radio"
      aria-label={`${slotName}, ${sim.displayName}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={({pressed}) => [styles.option, pressed && styles.pressed]}>
      <IconTile icon={CardSim} tone={isSelected ? 'primary' : 'neutral'} />
      <View style={styles.texts}>
        <AppText variant="subtitle">{slotName}</AppText>
        <AppText variant="detail" tone="neutral">
          {sim.displayName}
        </AppText>
      </View>
      {isSelected && <Check size={20} color={colors.primary} />}
    </Pressable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      borderRadius: radii.pill,
      backgroundColor: colors.otpContainer,
    },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm + 2,
      borderRadius: radii.md,
    },
    texts: {flex: 1},
    pressed: {backgroundColor: colors.pressed},
  });
