import type {Spec} from '../../../src/native/NativeTextwardSms';
import {createTestApp, type TestAppOptions} from '../createTestApp';

type MethodName = keyof Spec;
type Hook = () => unknown;

/** A test app whose native calls can be preceded by a hook, to reproduce one exact interleaving. */
export async function createInterceptedApp(options?: TestAppOptions) {
  const hooks = new Map<MethodName, Hook>();

  function interceptMethods(sms: Spec): Spec {
    return new Proxy(sms, {
      get(target, name: MethodName) {
        const method = target[name] as (...parameters: unknown[]) => unknown;
        const hook = hooks.get(name);
        hooks.delete(name);
        return hook === undefined
          ? method
          : async (...parameters: unknown[]) => {
              await hook();
              return method(...parameters);
            };
      },
    });
  }

  const app = await createTestApp({
    ...options,
    wrapAdapters: adapters => ({
      ...adapters,
      sms: interceptMethods(adapters.sms),
    }),
  });
  return Object.assign(app, {
    /** Delays the next call of `name` until `hook` has settled. */
    beforeNextCall: (name: MethodName, hook: Hook) =>
      void hooks.set(name, hook),
  });
}
