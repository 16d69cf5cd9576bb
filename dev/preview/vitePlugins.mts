import {transformAsync} from '@babel/core';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Plugin} from 'vite';

const SCRIPT_PATTERN = /\.(m?js|tsx?)$/;
const WORKLET_PATTERN =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;
const IMAGE_REQUIRE_PATTERN = /require\(['"]([^'"]+\.png)['"]\)/g;

/** Runs the worklets Babel plugin, without which Reanimated animations never update. */
export function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {id: SCRIPT_PATTERN, code: WORKLET_PATTERN},
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return result?.code ? {code: result.code, map: result.map} : null;
      },
    },
  };
}

/** Replaces each Metro-style `require('image.png')` with a data URL. */
export function inlineRequiredImages(): Plugin {
  return {
    name: 'inline-required-images',
    enforce: 'pre',
    transform: {
      filter: {id: SCRIPT_PATTERN, code: /\.png['"]\)/},
      handler: (code, filename) => ({
        code: code.replace(IMAGE_REQUIRE_PATTERN, (_, specifier: string) => {
          const imagePath = path.resolve(path.dirname(filename), specifier);
          return `"data:image/png;base64,${readFileSync(imagePath, 'base64')}"`;
        }),
        map: null,
      }),
    },
  };
}
