// Android caps AsyncStorage at 6 MB, which the drivers of one shared phone could fill with its disk still empty.
const { AndroidConfig } = require("expo/config-plugins");

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin([
  { propName: "AsyncStorage_db_size_in_MB", propValueGetter: () => "100" },
]);
