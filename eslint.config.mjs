import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['test/**', '**/tests/**', '*.config.mts'];
const STAND_INS = {
  regex: '(^|/)(dev|test|tests|bench)(/|$)',
  message: 'The product never imports its stand-ins. An entry point hands them in.',
};

/** Imports run one way. `banned` matches what the files may not import. */
function layer(files, banned, message) {
  const patterns = banned ? [STAND_INS, { regex: banned, message }] : [STAND_INS];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', '**/*-env.d.ts']),
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['mobile/src/**', 'dev/phone/**'], extends: [reactHooks.configs.flat.recommended] },

  layer(['backend/src/**', 'mobile/src/**']),
  layer(['packages/core/src/**'], '^(node:|@saleta/)', 'Core is pure.'),
  layer(['backend/src/routes/**'], '/db/|^drizzle-orm|^pg$', 'Routes call services.'),
  layer(
    ['backend/src/services/**'],
    '/(routes|middleware)/|^fastify',
    'Services know nothing of HTTP.',
  ),
  layer(['backend/src/db/**'], '/(routes|services|jobs)/', 'The database layer is the lowest.'),
  layer(
    ['mobile/src/{app,components}/**'],
    '/services/|^lucide-react-native$',
    'Screens use hooks, and import each icon by itself.',
  ),
  layer(['mobile/src/hooks/**'], '/(app|components)/', 'Hooks know nothing of screens.'),
  layer(['mobile/src/services/**'], '/(app|components|hooks)/', 'Services know nothing of React.'),
  {
    files: ['packages/core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take `now` as an argument.',
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take `now` as an argument.',
        },
      ],
    },
  },

  {
    files: [...TESTS, '**/*.{js,cjs,mjs}'],
    extends: [ts.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
