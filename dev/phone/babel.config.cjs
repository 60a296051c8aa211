// Babel reads its configuration from Metro's project root, which `--projectRoot` moves here.
module.exports = require('../../mobile/babel.config.cjs');
