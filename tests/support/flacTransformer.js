const path = require('node:path');

/** Turns a FLAC file into a module that exports its file name. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(path.basename(filePath))};` }),
};
