import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, TextInput, View} from 'react-native';
import {MAX_BODY_LENGTH} from '../../domain/sms/countSegments';
import {canUseSystemStore} from '../../services/device/createDeviceService';
import type {Theme} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
} from '../../shared/theme/tokens';
import {useStyles} from '../../shared/theme/useStyles';
import {AccessBanner} from '../common/AccessBanner';
import {useDeviceState} from '../common/useDeviceState';
import {useExclusiveAction} from '../common/useExclusiveAction';
import {BottomBar} from './BottomBar';
import {SegmentCounter} from './SegmentCounter';
import {SimPicker} from './SimPicker';
import {useSelectedSim} from './useSelectedSim';

const MAX_INPUT_HEIGHT = 136;

interface ComposeBarProps {
  /** Selects the initial SIM. Null until a recipient is chosen. */
  threadId: string | null;
  body: string;
  onChangeBody: (body: string) => void;
  /** `subscriptionId` is undefined with one SIM. A rejection is shown as a toast. */
  onSend: (subscriptionId?: number) => Promise<void>;
  inputRef?: Ref<TextInput>;
}

/** Shows the reason in place of the input while the app cannot send. */
export function ComposeBar({
  threadId,
  body,
  onChangeBody,
  onSend,
  inputRef,
}: ComposeBarProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const hasAccess = useDeviceState(canUseSystemStore);
  const {isRunning, run} = useExclusiveAction();
  const {sims, selectedSim, selectSim} = useSelectedSim(threadId);
  const canSend =
    body.trim() !== '' && body.length <= MAX_BODY_LENGTH && !isRunning;

  if (!hasAccess) {
    return (
      <BottomBar>
        <AccessBanner />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <SegmentCounter body={body} />
      <View style={styles.row}>
        {selectedSim && (
          <SimPicker
            sims={sims}
            selectedSim={selectedSim}
            onSelect={selectSim}
          />
        )}
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('compose.bodyLabel')}
          placeholder={t('compose.bodyPlaceholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          value={body}
          onChangeText={onChangeBody}
          style={styles.input}
        />
        <Pressable
          role="button"
          aria-label={t('compose.send')}
          aria-busy={isRunning}
          disabled={!canSend}
          onPress={() =>
            run('sendMessage', () => onSend(selectedSim?.subscriptionId))
          }
          style={({pressed}) => [
            styles.send,
            !canSend && styles.disabled,
            pressed && styles.pressed,
          ]}>
          <SendHorizontal
            size={20}
            color={canSend ? colors.onPrimary : colors.textSecondary}
          />
        </Pressable>
      </View>
    </BottomBar>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
    input: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_TARGET,
      maxHeight: MAX_INPUT_HEIGHT,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: MIN_TOUCH_TARGET / 2,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.background,
      color: colors.textPrimary,
    },
    send: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    disabled: {backgroundColor: colors.neutralContainer},
    pressed: {opacity: 0.88},
  });
