const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/__tests__/**', '__integration__/**', 'test/**'];
const SHIPPED = ['src/**', 'domain/**', 'server/**', 'App.tsx', 'index.ts'];

// A layer may import those after it, and never one before it.
const LAYERS = [
  'src/screens',
  'src/features',
  'src/hooks',
  'src/stores',
  'src/services',
  'src/circuits',
  'src/telemetry',
  'src/lib',
];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run one way: screens, features, hooks, services, telemetry.',
  })),
  {
    target: ['src/components', 'src/theme', 'src/helpers'],
    from: ['src/screens', 'src/features', 'src/hooks', 'src/stores', 'src/services'],
    message: 'The kit and the helpers know nothing of the app’s data.',
  },
  { target: 'domain', from: ['src', 'server'], message: 'domain/ stands alone.' },
  { target: 'server', from: 'src', message: 'The server imports only domain/.' },
  { target: 'src', from: 'server', message: 'The app and the server share only domain/.' },
  {
    target: ['src', 'domain', 'server', 'App.tsx', 'index.ts'],
    from: ['dev', 'test'],
    message: 'Nothing that ships imports dev/ or test/.',
  },
];

const notInHermes = 'Hermes, the phone’s engine, lacks this.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'dev/.data']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript checks these, many times faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/screens/**', 'src/features/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/services/**'],
              allowTypeImports: true,
              message: 'Reach data through a hook.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/**', 'src/telemetry/**', 'src/circuits/**', 'domain/**'],
    ignores: ['src/services/device/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(@?react|@?expo)', message: 'Only services/device/ touches React Native.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          'Buffer',
          'crypto',
          'WebAssembly',
          'Worker',
          'SharedArrayBuffer',
          'DecompressionStream',
          'Iterator',
        ].map((name) => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((banned) => ({ ...banned, message: notInHermes })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
          message: 'The phone’s TextDecoder reads only UTF-8.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
