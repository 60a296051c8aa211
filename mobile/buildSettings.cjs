const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE = path.join(__dirname, '.env');
const DEBUG_API_URL = 'http://localhost:4000';

/** The environment takes precedence over mobile/.env. */
function readApiUrl() {
  if (fs.existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return process.env.API_URL?.trim() || DEBUG_API_URL;
}

/** Returns `value` without a trailing slash, or throws if this build must not use it. */
function parseApiUrl(value, { isRelease }) {
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(value);
  if (!url || !protocols.includes(url.protocol)) {
    const prefixes = protocols.map(protocol => `${protocol}//`).join(' or ');
    throw new Error(
      `API_URL must start with ${prefixes} in a ${isRelease ? 'release' : 'debug'} build, but it is "${value}". Set it in mobile/.env or the environment.`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

module.exports = { parseApiUrl, readApiUrl };
