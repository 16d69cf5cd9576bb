import {test} from '@playwright/test';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {JOURNEYS} from './catalogue';
import {defineJourneyTest} from './defineJourneyTest';
import {DISPLAYS, getScreenshotDirectory} from './screenshotPaths';

/** Removes the phone frame's corners and the browser's focus ring. */
const SCREENSHOT_STYLE = `
  .phone-screen {border-radius: 0 !important}
  * {outline: none !important}
`;

for (const [displayName, options] of Object.entries(DISPLAYS)) {
  test.describe(displayName, () => {
    for (const journey of JOURNEYS) {
      const directory = getScreenshotDirectory(displayName, journey.name);
      defineJourneyTest(journey, {
        async setUpPhone({panel}) {
          await rm(directory, {recursive: true, force: true});
          for (const [fieldName, label] of Object.entries<string>(options)) {
            await panel.setDisplay(fieldName, label);
          }
        },
        async inspectScene({phone, name, index, colorScheme}) {
          const prefix = String(index + 1).padStart(2, '0');
          await phone.screen.screenshot({
            path: path.join(directory, `${prefix}.${name}.${colorScheme}.png`),
            style: SCREENSHOT_STYLE,
          });
        },
      });
    }
  });
}
