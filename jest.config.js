const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['components', 'hooks', 'lib', 'services'].map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^axios$': '<rootDir>/node_modules/axios/dist/browser/axios.cjs',
  },
  setupFiles: ['<rootDir>/tests/stand-ins/nativeModules.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|i18n-js|make-plural)',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
