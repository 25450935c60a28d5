const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  'ky',
  'lucide',
  '@shopify',
  '@gorhom',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/native-mocks.js'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

module.exports = { testTimeout: 180_000, projects: [project('ios'), project('android')] };
