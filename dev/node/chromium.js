const which = require('which');

/** Returns Playwright's launch options for `CHROMIUM_PATH`, or else the `chromium` on the PATH. */
function getChromiumOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-quic', '--enable-unsafe-swiftshader'],
  };
}

module.exports = { getChromiumOptions };
