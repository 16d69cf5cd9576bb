import type {NativeStackScreenProps} from '@react-navigation/native-stack';

// React Navigation requires a type alias here: an interface has no implicit index signature.
export type RootStackParamList = {
  Onboarding: undefined;
  Import: undefined;
  Inbox: undefined;
  Archived: undefined;
  Blocked: undefined;
  /** Opens at `messageId` when given, else at the newest message. */
  Conversation: {threadId: string; messageId?: string};
  MessageDetail: {messageId: string};
  Compose: {recipient?: string; body?: string} | undefined;
  OtpHub: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
  DeleteData: undefined;
  About: undefined;
  Paywall: undefined;
  TrialOffer: undefined;
  Report: {messageId: string};
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
