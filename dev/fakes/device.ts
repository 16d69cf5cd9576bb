import type {
  DeviceState,
  PermissionName,
  SettingsScreen,
  Spec,
} from '../../src/native/NativeTextwardSms';
import type {FakeContext} from './context';
import {DEFAULT_SUBSCRIPTION_ID} from './systemStore';

type PromptName = 'role' | PermissionName;
/** A prompt without an entry stays open until `answerPrompt`. */
type PromptAnswers = Partial<Record<PromptName, boolean>>;
export type Device = ReturnType<typeof createDevice>;

type DeviceMethods = Pick<
  Spec,
  'getDeviceState' | 'requestRole' | 'requestPermission' | 'openSystemSettings'
>;

const STATE_FIELDS = {
  role: 'isRoleHeld',
  sms: 'hasSmsPermission',
  contacts: 'hasContactsPermission',
  notifications: 'areNotificationsEnabled',
} as const satisfies Record<PromptName, keyof DeviceState>;

const FRESH_INSTALL_STATE: DeviceState = {
  isRoleAvailable: true,
  isRoleHeld: false,
  hasSmsPermission: false,
  hasContactsPermission: false,
  areNotificationsEnabled: false,
  regionCode: 'US',
  is24HourClock: false,
  sims: [
    {
      subscriptionId: DEFAULT_SUBSCRIPTION_ID,
      slotIndex: 0,
      displayName: 'Nimbrel Mobile',
      isDefault: true,
    },
  ],
};

export const ALL_ACCESS_GRANTED: Partial<DeviceState> = {
  isRoleHeld: true,
  hasSmsPermission: true,
  hasContactsPermission: true,
  areNotificationsEnabled: true,
};

/**
 * The role, the permissions and their system prompts. The role and the SMS
 * permission are independent, because Android does not guarantee that one
 * follows the other.
 */
export function createDevice(
  {notifyChange}: FakeContext,
  initialState = FRESH_INSTALL_STATE,
) {
  let state = initialState;
  let automaticAnswers: PromptAnswers = {};
  let settingsScreen: SettingsScreen | null = null;
  const shownPrompts: PromptName[] = [];
  const openPrompts: {name: PromptName; resolve(isGranted: boolean): void}[] =
    [];

  function updateState(update: Partial<DeviceState>): void {
    state = {...state, ...update};
    notifyChange();
  }

  function waitForAnswer(name: PromptName): Promise<boolean> {
    return new Promise(resolve => {
      openPrompts.push({name, resolve});
      notifyChange();
    });
  }

  async function requestAccess(name: PromptName): Promise<boolean> {
    if (state[STATE_FIELDS[name]]) {
      return true;
    }
    shownPrompts.push(name);
    const isGranted = automaticAnswers[name] ?? (await waitForAnswer(name));
    updateState({[STATE_FIELDS[name]]: isGranted});
    return isGranted;
  }

  function setSettingsScreen(screen: SettingsScreen | null): void {
    settingsScreen = screen;
    notifyChange();
  }

  const methods: DeviceMethods = {
    getDeviceState: async () => ({...state}),
    requestRole: async () => state.isRoleAvailable && requestAccess('role'),
    requestPermission: requestAccess,
    openSystemSettings: async screen => setSettingsScreen(screen),
  };

  return {
    methods,
    getState: () => state,
    /** Emits no event: the app sees the change at its next `getDeviceState`. */
    updateState,
    setAutomaticAnswers(answers: PromptAnswers): void {
      automaticAnswers = answers;
    },
    getOpenPrompt: (): PromptName | null => openPrompts[0]?.name ?? null,
    getShownPrompts: () => [...shownPrompts],
    answerPrompt(isGranted: boolean): void {
      const prompt = openPrompts.shift();
      if (!prompt) {
        throw new Error('No prompt is open');
      }
      prompt.resolve(isGranted);
      notifyChange();
    },
    /** Returns the system settings screen that the app opened, until `closeSettingsScreen`. */
    getSettingsScreen: () => settingsScreen,
    closeSettingsScreen: () => setSettingsScreen(null),
  };
}
