import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {name as appName} from '../../../app.json';
import {TASK_NAMES} from '../../../src/native/taskNames';
import {generateJavaSpec} from '../generateJavaSpec';
import {
  findEventMismatches,
  findOverrideMismatches,
  findUnknownTaskNames,
  findUnmappedNames,
} from '../moduleContract';
import {
  getSource,
  PROJECT_DIRECTORY,
  readAndroidSources,
} from '../readAndroidSources';
import {mutateSources} from './mutateSources';

const MODULE_FILE_NAME = 'TextwardSmsModule.kt';
const sources = readAndroidSources();
let javaSpec: string;

beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'textward-codegen-'));
  javaSpec = generateJavaSpec(outputDirectory);
  rmSync(outputDirectory, {recursive: true});
});

describe('methods', () => {
  test('Kotlin overrides exactly the methods of the generated spec', () => {
    expect(findOverrideMismatches(javaSpec, sources)).toEqual([]);
  });

  test('a missing override is reported', () => {
    const mutated = mutateSources(
      MODULE_FILE_NAME,
      'override fun showToast',
      'fun showToast',
    );

    expect(findOverrideMismatches(javaSpec, mutated)).toEqual([
      'No override of showToast(String, Promise)',
    ]);
  });

  test('a different parameter type is reported', () => {
    const mutated = mutateSources(
      MODULE_FILE_NAME,
      'timeoutMs: Double',
      'timeoutMs: Long',
    );

    expect(findOverrideMismatches(javaSpec, mutated)).toEqual([
      'No override of failInterruptedSends(Double, Promise)',
      'failInterruptedSends(Long, Promise) overrides nothing',
    ]);
  });

  test('a parameter that only the spec makes nullable is reported', () => {
    const mutatedSpec = javaSpec.replace(
      'showToast(String',
      'showToast(@Nullable String',
    );

    expect(findOverrideMismatches(mutatedSpec, sources)).toContain(
      'No override of showToast(String?, Promise)',
    );
  });
});

describe('events', () => {
  test('Kotlin emits exactly the events of the generated spec', () => {
    expect(findEventMismatches(javaSpec, sources)).toEqual([]);
  });

  test('a renamed event is reported', () => {
    const mutated = mutateSources(
      MODULE_FILE_NAME,
      'emitOnStoreChange',
      'emitOnSmsChange',
    );

    expect(findEventMismatches(javaSpec, mutated)).toEqual([
      'emitOnStoreChange is never called',
      'emitOnSmsChange is not in the spec',
    ]);
  });
});

describe('task names', () => {
  const taskNames = Object.values(TASK_NAMES);

  test('JavaScript has every task that Kotlin starts', () => {
    expect(findUnknownTaskNames(taskNames, sources)).toEqual([]);
  });

  test('a renamed task is reported', () => {
    const mutated = mutateSources('TaskNames.kt', 'TextwardCopyCode', 'Copy');

    expect(findUnknownTaskNames(taskNames, mutated)).toEqual(['Copy']);
  });
});

describe('field names and union members', () => {
  const typeScriptSpec = readFileSync(
    path.join(PROJECT_DIRECTORY, 'src/native/NativeTextwardSms.ts'),
    'utf8',
  );

  test('Kotlin names every one', () => {
    expect(findUnmappedNames(typeScriptSpec, sources)).toEqual([]);
  });

  test.each([
    ['DeviceState.kt', 'slotIndex'],
    ['SystemSettings.kt', 'defaultApps'],
  ])('a misspelling in %s of %s is reported', (fileName, name) => {
    const mutated = mutateSources(fileName, `"${name}"`, '"misspelled"');

    expect(findUnmappedNames(typeScriptSpec, mutated)).toEqual([name]);
  });
});

test('MainActivity renders the component that JavaScript registers', () => {
  expect(getSource(sources, 'MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});
