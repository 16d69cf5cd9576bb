import {expect} from '@playwright/test';
import {millisecondsInDay} from 'date-fns/constants';
import {test} from '../support/fixtures';
import type {Journey, JourneyContext} from './journey';
import {waitUntilStable} from './waitUntilStable';

const COLOR_SCHEMES = ['light', 'dark'] as const;

const START_TIME = Date.parse('2026-03-12T09:41:00Z');
const MAX_TOAST_DURATION_MS = 6000;

type PageObjects = Pick<JourneyContext, 'app' | 'phone' | 'panel'>;

interface Scene extends PageObjects {
  name: string;
  /** The position of the scene in its journey. */
  index: number;
  colorScheme: (typeof COLOR_SCHEMES)[number];
}

interface JourneyHooks {
  setUpPhone?: (pageObjects: PageObjects) => Promise<void>;
  /** Called for each scene, once in each colour scheme. */
  inspectScene: (scene: Scene) => Promise<void>;
}

/** With the backend's clock, keeps the time of day and moves to its next occurrence. */
function getStartTime({usesBackendClock}: Journey): number {
  const dayCount = usesBackendClock
    ? Math.ceil((Date.now() - START_TIME) / millisecondsInDay)
    : 0;
  return START_TIME + dayCount * millisecondsInDay;
}

/** Declares a test that runs `journey` and inspects each of its scenes. */
export function defineJourneyTest(journey: Journey, hooks: JourneyHooks): void {
  const journeyTest = test.extend({
    expectedError: journey.expectedError ?? null,
    context: async ({context}, provide) => {
      await context.clock.install({time: getStartTime(journey)});
      await provide(context);
    },
  });

  journeyTest(
    journey.name,
    async ({page, app, phone, panel, completeOnboarding}) => {
      const pageObjects = {app, phone, panel};
      let sceneCount = 0;
      await hooks.setUpPhone?.(pageObjects);
      await journey.run({
        ...pageObjects,
        completeOnboarding,
        expireToast: () => page.clock.fastForward(MAX_TOAST_DURATION_MS),
        async recordScene(name, landmark) {
          await expect(landmark, `the landmark of ${name}`).toBeVisible();
          await waitUntilStable(app.root);
          await landmark.scrollIntoViewIfNeeded();
          const index = sceneCount++;
          for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({colorScheme});
            await waitUntilStable(app.root);
            await hooks.inspectScene({
              ...pageObjects,
              name,
              index,
              colorScheme,
            });
          }
        },
      });
    },
  );
}
