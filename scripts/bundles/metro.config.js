const config = require('../../metro.config');

module.exports = {
  ...config,
  transformerPath: require.resolve('./transform-once'),
  transformer: {...config.transformer, upstreamPath: config.transformerPath},
};
