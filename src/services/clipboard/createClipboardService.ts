import type {Unsubscribe} from '../../native/adapters';
import {TASK_NAMES} from '../../native/taskNames';
import type {ServiceContext} from '../serviceContext';

export type ClipboardService = ReturnType<typeof createClipboardService>;

export const CLIPBOARD_CLEAR_DELAY_MS = 60_000;

const CODE_SHAPE = /^(?=.*\d)[a-z\d]{4,8}$/i;

export function createClipboardService({
  clipboard,
  lifecycle,
  settings,
  sms,
  work,
}: ServiceContext) {
  let copiedCode: string | null = null;
  let cancelTimer: Unsubscribe | null = null;

  async function cancelClear(): Promise<void> {
    cancelTimer?.();
    await sms.cancelTask(TASK_NAMES.clearClipboard);
  }

  /** The code is never persisted, so after a restart only its shape identifies it. */
  async function isCopiedCodeOnClipboard(): Promise<boolean> {
    const clip = await clipboard.getString();
    return copiedCode === null ? CODE_SHAPE.test(clip) : clip === copiedCode;
  }

  /** In the background Android hides the clip, so a newer one is cleared too. */
  async function clearCopiedCode(): Promise<void> {
    if (!lifecycle.isForeground() || (await isCopiedCodeOnClipboard())) {
      clipboard.setString('');
    }
    await cancelClear();
  }

  /** The timer is exact in the foreground; the task covers the background and process death. */
  async function scheduleClear(): Promise<void> {
    cancelTimer?.();
    cancelTimer = work.startAfter(
      CLIPBOARD_CLEAR_DELAY_MS,
      'clearCopiedCode',
      clearCopiedCode,
    );
    await sms.scheduleTask({
      taskName: TASK_NAMES.clearClipboard,
      delayMs: CLIPBOARD_CLEAR_DELAY_MS,
      requiresNetwork: false,
    });
  }

  return {
    scheduleClear,
    clearCopiedCode,

    /** Forgets the code that this process copied, and removes it if it is still the clip. */
    async reset(): Promise<void> {
      if (copiedCode !== null && (await isCopiedCodeOnClipboard())) {
        clipboard.setString('');
      }
      copiedCode = null;
    },

    /** Cancels a pending clear, which in the background would erase `text`. */
    async copyText(text: string): Promise<void> {
      clipboard.setString(text);
      await cancelClear();
    },

    /** Resolves to whether the clear was scheduled automatically. */
    async copyCode(code: string): Promise<{isClearScheduled: boolean}> {
      clipboard.setString(code);
      copiedCode = code;
      const isClearScheduled = settings.store.getState().clipboardAutoClear;
      await (isClearScheduled ? scheduleClear() : cancelClear());
      return {isClearScheduled};
    },
  };
}
