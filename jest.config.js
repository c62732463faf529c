// The streak tests cross a daylight saving change, so every worker runs in one fixed zone.
process.env.TZ = "Europe/Berlin";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const untranspiledPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@legendapp",
  "@native-html",
  "stringify-entities",
  "character-entities",
  "marked",
];
const transformIgnorePatterns = [
  `/node_modules/(?!${untranspiledPackages.join("|")})`,
  "/node_modules/@react-native/babel-preset/",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{components,hooks,test}/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: [
        "<rootDir>/{components,constants,domain,services,stores,scripts,locales,dev,test}/**/*.test.ts",
      ],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
