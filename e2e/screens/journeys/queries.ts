import type {Journey} from '../journey';

export const queries: Journey = {
  name: 'queries',
  expectedError: /The simulated database is locked/,
  async run({app, panel, completeOnboarding, recordScene}) {
    const retryButton = app.getButton('Try again');

    /** Records the view that `openView` opens while its queries hang, then after they fail, and reloads it. */
    async function recordStates(name: string, openView: () => Promise<void>) {
      await panel.setFault('Reading the database', 'hang');
      await openView();
      await app.waitForSpinner();
      await recordScene(`${name}-loading`, app.spinner);
      await panel.setFault('Reading the database', 'fail');
      await recordScene(`${name}-failed`, retryButton);
      await panel.setFault('Reading the database', 'none');
      await retryButton.click();
    }

    await completeOnboarding();
    await recordStates('inbox', () => app.getTab('Review').click());

    await app.getThreadRow('open house').waitFor();

    await recordStates('search', () => app.search('parcel'));
    await app.search('');

    await recordStates('codes', () => app.getButton('Codes').click());
    await app.getButton('Back').click();

    await recordStates('conversation', () =>
      app.getThreadRow('open house').click(),
    );
    const detailButton = app.getButton(/Show details$/);
    await detailButton.waitFor();
    await recordStates('detail', () => detailButton.click());
    await app.getButton('Mark safe').waitFor();
    await panel.pressButton('Back');
    await app.getButton('Back').click();

    await panel.setFault('Reading the database', 'fail');
    await app.getButton('New message').click();
    await recordScene('contacts-failed', retryButton);
  },
};
