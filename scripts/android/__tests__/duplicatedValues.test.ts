import {readFileSync} from 'node:fs';
import path from 'node:path';
import {version} from '../../../package.json';
import {darkPalette, lightPalette} from '../../../src/shared/theme/palette';
import {PROJECT_DIRECTORY, readAndroidSources} from '../readAndroidSources';

const sources = readAndroidSources();

describe.each([
  ['res/values/colors.xml', lightPalette],
  ['res/values-night/colors.xml', darkPalette],
])('%s', (filePath, palette) => {
  test.each(['background', 'primary'] as const)(
    'has the %s colour of the palette',
    name => {
      expect(sources[filePath]).toContain(
        `<color name="${name}">${palette[name]}</color>`,
      );
    },
  );
});

test('build.gradle has the version of package.json', () => {
  const buildScript = readFileSync(
    path.join(PROJECT_DIRECTORY, 'android/app/build.gradle'),
    'utf8',
  );

  expect(buildScript).toContain(`versionName "${version}"`);
});
