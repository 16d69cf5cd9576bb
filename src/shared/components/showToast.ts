import Toast from 'react-native-toast-message';
import type {Tone} from '../theme/theme';
import type {Action} from './action';

const DEFAULT_DURATION_MS = 3000;
const DEFAULT_ACTION_DURATION_MS = 6000;

export const TOAST_TYPE = 'themed';

export interface ToastContent {
  text: string;
  tone?: Tone;
  action?: Action;
}

/** Replaces the visible toast, if any. */
export function showToast({
  durationMs,
  ...content
}: ToastContent & {durationMs?: number}): void {
  Toast.show({
    type: TOAST_TYPE,
    props: content,
    visibilityTime:
      durationMs ??
      (content.action ? DEFAULT_ACTION_DURATION_MS : DEFAULT_DURATION_MS),
  });
}
