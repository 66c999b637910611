// Leaves out of the libraries what the bundles leave out, so that a test fails if the app needs it.
const resolve = require("react-native-reanimated/jest/resolver");
const { isNeverRun } = require("../../../scripts/slim-resolver");

const EMPTY_MODULE = require.resolve("./empty-module");

module.exports = (request, options) => {
  const file = resolve(request, options);
  return isNeverRun(file) ? EMPTY_MODULE : file;
};
