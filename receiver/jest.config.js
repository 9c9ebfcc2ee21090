const { transformIgnorePatterns } = require('jest-expo/jest-preset')

// These packages ship only ES modules, so Jest must transform them like React Native's own.
const ES_MODULE_PACKAGES = ['@noble', 'react-error-boundary']

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/android/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
}
