import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    replacement: 'lucide-react-native/icons/<name>',
  },
  {
    name: 'lucide-react-native/icons',
    replacement: 'lucide-react-native/icons/<name>',
  },
  {name: 'date-fns', replacement: 'date-fns/<function>'},
].map(({name, replacement}) => ({
  name,
  allowTypeImports: true,
  message: `Metro does not tree-shake: import ${replacement}.`,
}));

/** Matches relative imports that enter one of `directories` from outside it. */
function forbidDirectories(...directories) {
  return {
    regex: `^(\\.\\./)+(src/)?(${directories.join('|')})(/|$)`,
    message: `This directory must not import from: ${directories.join(', ')}.`,
  };
}

const NATIVE_VALUE_IMPORTS = {
  regex: '^(\\.\\./)+native/(?!taskNames$)',
  allowTypeImports: true,
  message:
    'Adapters are injected: import only types and taskNames from native.',
};

const SHARED_UI_IMPORTS = {
  regex: '^(\\.\\./)+shared/(?!(i18n|format)(/|$))',
  message: 'Services may import only shared/i18n and shared/format.',
};

const REACT_IMPORTS = {
  regex: '^react(-native)?$',
  message: 'This directory must not depend on React or React Native.',
};

/** Imports point one way: features → services → database and native → domain. */
const FORBIDDEN_IMPORTS_BY_DIRECTORY = {
  src: [],
  functions: [],
  'src/features': [NATIVE_VALUE_IMPORTS],
  'src/services': [
    forbidDirectories('features', 'navigation'),
    NATIVE_VALUE_IMPORTS,
    SHARED_UI_IMPORTS,
  ],
  'src/database': [
    forbidDirectories('features', 'navigation', 'services', 'shared'),
    NATIVE_VALUE_IMPORTS,
    REACT_IMPORTS,
  ],
  'src/native': [
    forbidDirectories(
      'features',
      'navigation',
      'services',
      'shared',
      'database',
    ),
  ],
  'src/domain': [
    forbidDirectories(
      'features',
      'navigation',
      'services',
      'shared',
      'database',
      'native',
      'config',
    ),
    REACT_IMPORTS,
  ],
  'src/shared': [
    forbidDirectories('features', 'navigation', 'services', 'database'),
    NATIVE_VALUE_IMPORTS,
  ],
};

const importRestrictions = Object.entries(FORBIDDEN_IMPORTS_BY_DIRECTORY).map(
  ([directory, patterns]) => ({
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [forbidDirectories('dev'), ...patterns],
        },
      ],
    },
  }),
);

/** Unlike `no-empty`, this also matches a catch block that holds only a comment. */
const EMPTY_CATCH = {
  selector: 'CatchClause > BlockStatement[body.length=0]',
  message: 'Handle, log or rethrow the error.',
};

const MODULE_MOCK = {
  selector:
    'CallExpression[callee.object.name="jest"][callee.property.name=/^(mock|doMock)$/]',
  message: 'Inject a fake adapter instead of mocking a module.',
};

const DISABLED_TEST = {
  selector:
    'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo|fixme)$/]',
  message: 'Every test must run.',
};

const LITERAL_TEXT = {
  selector: [
    'JSXText[value=/[A-Za-z]/]',
    ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
    'JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|aria-label|label|placeholder|title)$/] > Literal[value=/[A-Za-z]/]',
  ].join(', '),
  message: 'Move user-facing text to src/shared/i18n and read it with t().',
};

/** TypeScript declares these, and the tests have them, but Hermes does not. */
const MISSING_INTL_APIS = ['DisplayNames', 'Locale', 'RelativeTimeFormat'].map(
  property => ({object: 'Intl', property, message: 'Hermes lacks this API.'}),
);

const PARTIAL_URL_CLASS = {
  name: 'URL',
  message: "React Native's URL neither validates nor normalizes its input.",
};

export default defineConfig(
  globalIgnores([
    'android/',
    '**/build/',
    '**/dist/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  js.configs.recommended,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-restricted-syntax': ['error', EMPTY_CATCH],
    },
  },
  {
    files: ['*.{js,mjs}'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'tsconfig.preview.json',
          'tsconfig.node.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        {ignoreArrowShorthand: true},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {allowNumber: true},
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
      // Services and adapters are closures that never read `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['dev/{fakes,testing}/**'],
    // A fake is async so that a thrown error becomes a rejection, as it does natively.
    rules: {'@typescript-eslint/require-await': 'off'},
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  ...importRestrictions,
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', PARTIAL_URL_CLASS],
      'no-restricted-properties': ['error', ...MISSING_INTL_APIS],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {'no-restricted-syntax': ['error', EMPTY_CATCH, LITERAL_TEXT]},
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.recommended],
    rules: {
      'no-restricted-syntax': [
        'error',
        EMPTY_CATCH,
        MODULE_MOCK,
        DISABLED_TEST,
      ],
    },
  },
  {
    files: ['src/native/device/deviceLogger.ts', 'scripts/**', 'dev/**'],
    rules: {'no-console': 'off'},
  },
);
