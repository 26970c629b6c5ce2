import javascript from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'e2e/**'];

function restrictImports(files, forbiddenPatterns) {
  const patterns = [{ group: forbiddenPatterns, message: 'See "Layout" in docs/architecture.md.' }];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'dist', 'vendor']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'web/**', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['src/**', 'web/**', 'index.js'], ['**/dev/**', '**/server/**']),
  restrictImports(['server/**'], ['**/dev/**', '**/../src/**']),
  restrictImports(['core/**'], ['**/dev/**', '**/server/**', '**/../src/**', 'react*', 'node:*']),
  {
    files: ['src/**', 'core/**'],
    ignores: [...TEST_FILES, 'src/platform/web/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
          name,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
          property => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
        { object: 'Date', property: 'now', message: 'Use the injected clock.' },
        { object: 'Alert', property: 'alert', message: 'Browsers show nothing. Use useConfirm.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
          message: 'Use the Start or End property, which mirrors in right-to-left layouts.',
        },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Use the injected clock.',
        },
      ],
    },
  },
  { ...i18next.configs['flat/recommended'], files: ['src/**/*.tsx'], ignores: TEST_FILES },
);
