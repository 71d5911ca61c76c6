/** Turns an imported asset into its path, so that the fake `readAsset` returns the real bytes. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
