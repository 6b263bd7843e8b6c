const {hash} = require('node:crypto');
const {existsSync, readFileSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');

/**
 * Metro compiles every file again for each platform, but only assets and code that names
 * `Platform` come out differently. The second build takes the rest from the first.
 */
exports.transform = async (config, root, file, data, options) => {
  const compile = () =>
    require(config.upstreamPath).transform(config, root, file, data, options);
  if (options.type === 'asset' || /\bPlatform\b/.test(data)) {
    return compile();
  }
  const kept = join(
    process.env.BUNDLES_FOLDER,
    hash('sha1', `${options.type} ${file} ${data}`),
  );
  if (!existsSync(kept)) {
    writeFileSync(kept, JSON.stringify(await compile()));
  }
  return JSON.parse(readFileSync(kept, 'utf8'));
};
