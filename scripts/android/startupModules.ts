import {build, type Plugin} from 'esbuild';
import {PROJECT_DIRECTORY} from './readAndroidSources';

const DEFERRED_MODULE_PATTERNS = [
  /^src\/(App\.tsx|features\/|navigation\/|shared\/components\/)/,
  /^@react-navigation\//,
  /^@?firebase(\/|$)/,
];

const skipDynamicImports: Plugin = {
  name: 'skip-dynamic-imports',
  setup(pluginBuild) {
    pluginBuild.onResolve({filter: /./}, ({kind}) =>
      kind === 'dynamic-import' ? {external: true} : undefined,
    );
  },
};

/** Returns the project files and packages that `entrySource`, in the project root, reaches without `import()`. */
export async function listStaticImports(
  entrySource: string,
): Promise<string[]> {
  const {metafile} = await build({
    stdin: {contents: entrySource, resolveDir: PROJECT_DIRECTORY},
    absWorkingDir: PROJECT_DIRECTORY,
    bundle: true,
    packages: 'external',
    plugins: [skipDynamicImports],
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  const importPaths = Object.values(metafile.inputs)
    .flatMap(input => input.imports)
    .filter(({kind}) => kind !== 'dynamic-import')
    .map(({path}) => path);
  return [...new Set(importPaths)];
}

/** True for screen and Firebase modules, which a process started by an incoming text must not load. */
export function isDeferredModule(importPath: string): boolean {
  return DEFERRED_MODULE_PATTERNS.some(pattern => pattern.test(importPath));
}
