const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/jest-preset');
const initializeSqlJs = require('sql.js');

const NativeEnvironment = require(testEnvironment);

let webAssemblyModules;

/** jest-expo's environment plus CanvasKit and sql.js, which are compiled once per worker. */
module.exports = class WebAssemblyEnvironment extends NativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    webAssemblyModules ??= Promise.all([initializeCanvasKit(), initializeSqlJs()]);
    [this.global.CanvasKit, this.global.SqlJs] = await webAssemblyModules;

    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  /** Message and Undo timers outlive a test; like the end of the app's process, teardown ends them. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
