const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@10play',
  '@native-html',
  'color',
  'stringify-entities',
  'character-entities',
];

function createProject(platform, overrides) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/dev', '<rootDir>/scripts'],
    testMatch: ['**/*.test.ts?(x)'],
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
    clearMocks: true,
    ...overrides,
  };
}

module.exports = {
  // The first test of a cold run also transpiles React Native.
  testTimeout: 180_000,
  projects: [
    createProject('ios'),
    // Pure rules and scripts do not depend on the platform, so they run once.
    createProject('android', {
      testPathIgnorePatterns: ['/node_modules/', '/src/domain/', '<rootDir>/scripts/'],
    }),
  ],
};
