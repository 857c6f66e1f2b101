const { loadCanvasKit } = require('../dev/node/loadCanvasKit');

module.exports = async function setUpCanvasKit() {
  global.CanvasKit = await loadCanvasKit();
};
