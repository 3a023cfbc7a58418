const path = require("node:path");
const createMetroConfig = require("../config/create-metro-config");

module.exports = {
  ...createMetroConfig(__dirname),
  // This project is not an npm workspace, so Metro would watch only its own directory.
  watchFolders: [path.join(__dirname, ".."), path.join(__dirname, "../../../packages")],
};
