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

interface ToastOptions extends ToastContent {
  durationMs?: number;
  /** `top` is just below the header, which leaves the newest messages of a conversation visible. */
  position?: 'top' | 'bottom';
}

/** Replaces the visible toast, if any. */
export function showToast({
  durationMs,
  position = 'bottom',
  ...content
}: ToastOptions): void {
  Toast.show({
    type: TOAST_TYPE,
    position,
    props: content,
    visibilityTime:
      durationMs ??
      (content.action ? DEFAULT_ACTION_DURATION_MS : DEFAULT_DURATION_MS),
  });
}
