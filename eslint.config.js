const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const forbidText = (pattern, message) =>
  [`Literal[value=${pattern}]`, `TemplateElement[value.raw=${pattern}]`].map((selector) => ({
    selector,
    message,
  }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/api/generated', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    // tsc already resolves every import, and these rules parse each imported package again.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // Playwright names a fixture's callback `use`, and requires a destructured first argument.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DateTimeFormat'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks it or selects the Hijri calendar. Use src/i18n or src/format.',
          }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        ...forbidText('/(^|\\s)(rtl|ltr):/', 'These variants always apply on native. Use is-rtl:.'),
        ...forbidText(
          '/(^|\\s)(text-start|text-end|space-x-)/',
          'This class compiles to nothing on native. Use the align prop of Text, or gap-*.',
        ),
        ...forbidText(
          '/(^|\\s)-?(m[lr]|p[lr]|left|right|border-[lr]|rounded-[tb]?[lr])-[\\d[a-z]/',
          'Use the start or end form of this class, which mirrors in Arabic.',
        ),
        ...forbidText(
          '/(^|\\s)rounded-(es|se)-/',
          'Android swaps these corners. Use borderBottomStartRadius or borderTopEndRadius.',
        ),
        ...forbidText('/^#[0-9a-fA-F]{3,8}$/', 'Use a token of src/theme/colors.json.'),
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass a stand-in from dev/ instead.',
        },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
          message: 'Use the design system in src/components.',
        },
      ],
    },
  },
]);
