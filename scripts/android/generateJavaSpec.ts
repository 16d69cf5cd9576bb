import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {PROJECT_DIRECTORY} from './readAndroidSources';

function runNodeScript(modulePath: string, scriptArguments: string[]): void {
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, 'node_modules', modulePath),
      ...scriptArguments,
    ],
    {cwd: PROJECT_DIRECTORY},
  );
}

/** Runs the two codegen steps of the Gradle build and returns the Java class that the Kotlin module extends. */
export function generateJavaSpec(outputDirectory: string): string {
  const {javaPackageName} = codegenConfig.android;
  const schemaPath = path.join(outputDirectory, 'schema.json');
  mkdirSync(outputDirectory, {recursive: true});
  runNodeScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ['--platform=android', schemaPath, codegenConfig.jsSrcsDir],
  );
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${javaPackageName}`,
    `--libraryType=${codegenConfig.type}`,
  ]);
  return readFileSync(
    path.join(
      outputDirectory,
      'java',
      ...javaPackageName.split('.'),
      'NativeTextwardSmsSpec.java',
    ),
    'utf8',
  );
}
