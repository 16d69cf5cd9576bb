import type {LaunchRequest, Spec} from '../../src/native/NativeTextwardSms';
import {createEmitter} from './emitter';
import type {ObservableFlag} from './observableFlag';

export type Launcher = ReturnType<typeof createLauncher>;

/** The intents that open the app's activity. */
export function createLauncher(foreground: ObservableFlag) {
  let pendingRequest: LaunchRequest | null = null;
  const requests = createEmitter();

  const methods: Pick<Spec, 'consumeLaunchRequest'> = {
    async consumeLaunchRequest() {
      const request = pendingRequest;
      pendingRequest = null;
      return request;
    },
  };

  return {
    methods,
    requests,
    launchApp(request: Partial<LaunchRequest>): void {
      pendingRequest = {
        threadId: null,
        messageId: null,
        recipients: [],
        body: null,
        ...request,
      };
      requests.emit();
      foreground.set(true);
    },
  };
}
