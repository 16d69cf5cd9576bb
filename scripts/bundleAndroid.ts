/** Builds the release bundle of index.js, checks its modules and compiles it to Hermes bytecode. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'android');
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({sources: z.array(z.string()).nonempty()});

function buildBundle(): void {
  execFileSync(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
      'bundle',
      '--platform=android',
      '--dev=false',
      // The Gradle build also leaves minification to hermesc.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${BUNDLE_PATH}`,
      `--sourcemap-output=${SOURCE_MAP_PATH}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    ],
    {cwd: PROJECT_DIRECTORY, stdio: 'inherit'},
  );
}

function assertNoDevModules(): void {
  const {sources} = sourceMapSchema.parse(
    JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')),
  );
  const devModules = sources.filter(source =>
    path
      .resolve(PROJECT_DIRECTORY, source)
      .startsWith(DEV_DIRECTORY + path.sep),
  );
  if (devModules.length > 0) {
    throw new Error(
      `The release bundle contains modules from dev/:\n${devModules.join('\n')}`,
    );
  }
}

function compileBytecode(): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`hermesc has no build for platform ${process.platform}`);
  }
  execFileSync(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    // The flags of the Gradle build; -output-source-map moves debug information out of the bytecode.
    [
      '-w',
      '-O',
      '-output-source-map',
      '-emit-binary',
      '-out',
      BYTECODE_PATH,
      BUNDLE_PATH,
    ],
    {stdio: 'inherit'},
  );
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
buildBundle();
assertNoDevModules();
compileBytecode();

const sizeInMegabytes = statSync(BYTECODE_PATH).size / 1e6;
console.log(
  `${path.relative(PROJECT_DIRECTORY, BYTECODE_PATH)}: ${sizeInMegabytes.toFixed(2)} MB of Hermes bytecode`,
);
