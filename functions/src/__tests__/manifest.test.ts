import rootManifest from '../../../package.json';
import manifest from '../../package.json';

test('deploys the library versions that the tests run', () => {
  expect(rootManifest.devDependencies).toMatchObject(manifest.dependencies);
});
