const { dirname, resolve } = require('node:path');

/** A Babel plugin. `require.context` is Metro's, so under Jest expo-router reads the folder. */
module.exports = function requireContext({ template, types }) {
  const readFolder = template.expression(
    "require('expo-router/testing-library').getMockContext(FOLDER)",
  );
  return {
    visitor: {
      CallExpression(call, { filename }) {
        if (!call.get('callee').matchesPattern('require.context')) return;
        const folder = resolve(dirname(filename), call.node.arguments[0].value);
        call.replaceWith(readFolder({ FOLDER: types.stringLiteral(folder) }));
      },
    },
  };
};
