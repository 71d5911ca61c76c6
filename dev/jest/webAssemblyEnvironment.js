const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/jest-preset');
const initializeSqlJs = require('sql.js');

const NativeEnvironment = require(testEnvironment);

let webAssemblyModules;

/** jest-expo's environment plus CanvasKit and sql.js, which are compiled once per worker. */
module.exports = class WebAssemblyEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    webAssemblyModules ??= Promise.all([initializeCanvasKit(), initializeSqlJs()]);
    [this.global.CanvasKit, this.global.SqlJs] = await webAssemblyModules;
  }
};
