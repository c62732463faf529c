const path = require("node:path");
const { getConfig } = require("expo/config");

const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(
  path.join(__dirname, "..")
).exp;

// Native settings are omitted: a development build is made from the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
};
