import path from 'node:path';
import {buildSync} from 'esbuild';
import manifest from '../../functions/package.json';

/** Bundles the functions with src/domain and every library that the deployed manifest does not list. */
export function bundleFunctions(packageDirectory: string): void {
  buildSync({
    entryPoints: [path.resolve(__dirname, '../../functions/src/index.ts')],
    outfile: path.join(packageDirectory, manifest.main),
    external: Object.keys(manifest.dependencies),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  });
}
