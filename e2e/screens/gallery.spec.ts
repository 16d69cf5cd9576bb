import {test, type Page} from '@playwright/test';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {getScreenshotDirectory} from './screenshotPaths';

const OUTPUT_DIRECTORY = 'docs/images';

/** The journeys of each contact sheet. */
const CONTACT_SHEETS = {
  setup: ['onboarding', 'access', 'faults'],
  inbox: ['inbox', 'empty-states'],
  conversations: ['conversations', 'compose'],
  warnings: ['warnings'],
  loading: ['queries'],
  account: ['subscription', 'settings'],
};

const OVERVIEW_SCENES = [
  ['inbox', 'inbox', 'light'],
  ['conversations', 'code', 'light'],
  ['warnings', 'scam-detail', 'light'],
  ['inbox', 'codes', 'dark'],
] as const;

const STYLE = `
  body {margin: 0; background: #dbe3f0; color: #202124; font: 600 15px sans-serif}
  main {display: inline-grid; gap: 20px; padding: 20px}
  figure {margin: 0; text-align: center}
  img {display: block; width: 100%; border-radius: 7% / 3.2%}
  figcaption {padding-top: 6px}
`;

interface Screenshot {
  filePath: string;
  sceneName?: string;
  colorScheme?: string;
}

async function listScreenshots(journeyName: string): Promise<Screenshot[]> {
  const directory = getScreenshotDirectory('390', journeyName);
  return (await readdir(directory)).sort().map(fileName => {
    const [, sceneName, colorScheme] = fileName.split('.');
    return {filePath: path.join(directory, fileName), sceneName, colorScheme};
  });
}

async function createFigure(filePath: string, caption = ''): Promise<string> {
  const base64 = await readFile(filePath, 'base64');
  return `<figure><img src="data:image/png;base64,${base64}">${caption && `<figcaption>${caption}</figcaption>`}</figure>`;
}

async function renderGrid(page: Page, columns: string, figures: string[]) {
  await page.setContent(
    `<style>${STYLE}</style><main style="grid-template-columns: ${columns}">${figures.join('')}</main>`,
  );
  return page.getByRole('main');
}

test('overview', async ({page}) => {
  const figures = await Promise.all(
    OVERVIEW_SCENES.map(async ([journeyName, sceneName, colorScheme]) => {
      const screenshot = (await listScreenshots(journeyName)).find(
        other =>
          other.sceneName === sceneName && other.colorScheme === colorScheme,
      );
      if (!screenshot) {
        throw new Error(`Journey ${journeyName} has no scene ${sceneName}`);
      }
      return createFigure(screenshot.filePath);
    }),
  );
  const grid = await renderGrid(page, 'repeat(4, 390px)', figures);
  await grid.screenshot({path: path.join(OUTPUT_DIRECTORY, 'overview.png')});
});

for (const [sheetName, journeyNames] of Object.entries(CONTACT_SHEETS)) {
  test(sheetName, async ({page}) => {
    const journeys = await Promise.all(journeyNames.map(listScreenshots));
    // Each scene appears once: the journeys of a sheet alternate between the themes.
    const screenshots = journeys.flatMap((journey, index) =>
      journey.filter(
        ({colorScheme}) => colorScheme === (index % 2 === 0 ? 'light' : 'dark'),
      ),
    );
    const figures = await Promise.all(
      screenshots.map(({filePath, sceneName}) =>
        createFigure(filePath, sceneName?.replaceAll('-', ' ')),
      ),
    );
    const grid = await renderGrid(page, 'repeat(6, 260px)', figures);
    await grid.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${sheetName}.webp`),
      type: 'webp',
      quality: 75,
    });
  });
}
