// Each feature may import only these other features, and only through their index.ts.
const featureDependencies = {
  accounting: [],
  assignments: ['relations'],
  auth: [],
  imports: [],
  invoices: ['relations'],
  messages: [],
  planning: ['assignments', 'relations'],
  relations: [],
  settings: [],
  statistics: [],
  worklist: ['assignments'],
};

const featureZones = Object.entries(featureDependencies).map(([feature, dependencies]) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...dependencies.map(dependency => `./${dependency}/index.ts`)],
}));

const layerZones = [
  { target: './src', from: ['./dev', './web'] },
  { target: './web', from: './dev' },
  { target: './src/features', from: './src/app' },
  { target: ['./src/services', './src/shared'], from: ['./src/app', './src/features'] },
  { target: './src/services', from: './src/shared', except: ['./utils'] },
  {
    target: ['./src/theme', './src/i18n', './src/config'],
    from: ['./src/app', './src/features', './src/services', './src/shared'],
  },
  { target: './src/services/api', from: './src/services/sync' },
  { target: './src/services/session', from: './src/services/sync' },
  { target: './src/services/device', from: './src/services', except: ['./device'] },
];

const phoneOnlyLibraries = [
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  'react-native-background-fetch',
  'react-native-date-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-share',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', '*.gen.ts'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
    'no-restricted-imports': ['error', { patterns: phoneOnlyLibraries }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
    { files: ['src/services/device/native/**'], rules: { 'no-restricted-imports': 'off' } },
    { files: ['dev/jest/**'], env: { jest: true } },
    { files: ['**/*.config.js'], env: { node: true } },
  ],
};
