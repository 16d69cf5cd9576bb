import {lazy, Suspense} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {installCrashHandler} from './native/device/installCrashHandler';
import type {Services} from './services/createServices';
import {createHeadlessTasks} from './services/headlessTasks';

/** Lazy, so that a process started by an incoming text evaluates no screen module. */
const LazyApp = lazy(async () => ({default: (await import('./App')).App}));

export function registerCrashHandler(services: Services): void {
  installCrashHandler(ErrorUtils, services.diagnostics.recordCrash);
}

export function registerHeadlessTasks(services: Services): void {
  for (const [taskName, task] of Object.entries(
    createHeadlessTasks(services),
  )) {
    AppRegistry.registerHeadlessTask(taskName, () => task);
  }
}

export function registerRootComponent(services: Services): void {
  function Root() {
    return (
      <Suspense>
        <LazyApp services={services} />
      </Suspense>
    );
  }

  AppRegistry.registerComponent(appName, () => Root);
}
