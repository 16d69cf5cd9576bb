import {fireEvent, screen} from '@testing-library/react-native';
import type {
  TestApp,
  TestAppOptions,
} from '../../../../dev/testing/createTestApp';
import {ADDRESSES} from '../../../../dev/testing/factories';
import {
  navigateTo,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';

export async function openConversation(
  options: TestAppOptions,
  threadId = ADDRESSES.friend,
): Promise<TestApp> {
  const app = await renderApp(options);
  await navigateTo('Conversation', {threadId});
  await screen.findAllByRole('button', {name: /Show details$/});
  return app;
}

export function typeText(label: string, text: string): Promise<void> {
  return performAction(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function pressMenuItem(name: string): Promise<void> {
  await pressButton('More options');
  await pressControl('menuitem', name);
}
