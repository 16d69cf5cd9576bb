import {StackActions} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {Role} from 'react-native';
import {App} from '../../src/App';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {RootStackParamList} from '../../src/navigation/routes';
import {
  createTestApp,
  type TestApp,
  type TestAppOptions,
} from './createTestApp';

/** Runs `action` inside `act`, and lets the queries that it starts deliver their results. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  // React Query notifies its observers from a zero-delay timer.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the UI of `app`. Use it to arrange the phone before a cold start. */
export async function mountApp(app: TestApp): Promise<void> {
  render(<App services={app.services} />);
  await performAction(app.waitUntilIdle);
}

/** Renders the whole app on the real services and a fake phone. */
export async function renderApp(options?: TestAppOptions): Promise<TestApp> {
  const app = await createTestApp(options);
  await mountApp(app);
  return app;
}

export function navigateTo<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  return performAction(() =>
    navigationRef.dispatch(StackActions.push(name, params)),
  );
}

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(
  role: Role,
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, {name});
  await performAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
