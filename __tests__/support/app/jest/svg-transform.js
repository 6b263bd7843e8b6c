const {transform} = require('@svgr/core');
const {transformSync} = require('@swc/core');

module.exports = {
  process: svg =>
    transformSync(
      transform.sync(svg, {native: true, plugins: ['@svgr/plugin-jsx']}),
      {
        jsc: {parser: {syntax: 'ecmascript', jsx: true}, target: 'es2022'},
        module: {type: 'commonjs'},
      },
    ),
};
