import {readAndroidSources} from '../readAndroidSources';
import {
  findMissingComponentClasses,
  findMissingResources,
  findUndeclaredComponents,
  findUndeclaredPermissions,
  findUnresolvedImports,
} from '../references';
import {mutateSources} from './mutateSources';

const MANIFEST = 'AndroidManifest.xml';
const sources = readAndroidSources();

describe('components', () => {
  test('every component of the manifest has a class', () => {
    expect(findMissingComponentClasses(sources)).toEqual([]);
  });

  test('a component without a class is reported', () => {
    const mutated = mutateSources(
      'SmsDeliverReceiver.kt',
      'class SmsDeliverReceiver',
      'class SmsReceiver',
    );

    expect(findMissingComponentClasses(mutated)).toEqual([
      'app.textward.delivery.SmsDeliverReceiver',
    ]);
  });

  test('the manifest declares every component that Kotlin names', () => {
    expect(findUndeclaredComponents(sources)).toEqual([]);
  });

  test.each([
    '.sending.SendResultReceiver',
    '.delivery.MmsDownloadReceiver',
    '.NotificationAlias',
  ])('a manifest without %s is reported', name => {
    const mutated = mutateSources(MANIFEST, name, '.Other');

    expect(findUndeclaredComponents(mutated)).toEqual([`app.textward${name}`]);
  });
});

describe('permissions', () => {
  test('the manifest declares every permission that Kotlin names', () => {
    expect(findUndeclaredPermissions(sources)).toEqual([]);
  });

  test('an undeclared permission is reported', () => {
    const mutated = mutateSources(MANIFEST, 'READ_CONTACTS', 'CAMERA');

    expect(findUndeclaredPermissions(mutated)).toEqual([
      'android.permission.READ_CONTACTS',
    ]);
  });
});

describe('resources', () => {
  test('every resource that Kotlin or XML names exists', () => {
    expect(findMissingResources(sources)).toEqual([]);
  });

  test.each([
    ['strings.xml', '"send_failed"', '"other"', 'string/send_failed'],
    ['NotificationShade.kt', 'ic_notification', 'other', 'drawable/other'],
    [MANIFEST, 'data_extraction_rules', 'other', 'xml/other'],
  ])(
    'a missing resource is reported after a change to %s',
    (fileName, search, replacement, expected) => {
      const mutated = mutateSources(fileName, search, replacement);

      expect(findMissingResources(mutated)).toEqual([expected]);
    },
  );
});

describe('imports', () => {
  test('every import from the app names a declaration', () => {
    expect(findUnresolvedImports(sources)).toEqual([]);
  });

  test('an import of a private function is reported', () => {
    const mutated = mutateSources(
      'Toasts.kt',
      'fun showSystemToast',
      'private fun showSystemToast',
    );

    expect(findUnresolvedImports(mutated)).toEqual([
      'app.textward.common.showSystemToast',
    ]);
  });
});
