/** Jest runs CommonJS, where `import()` is not available. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${parentPath.node.arguments[0]}))`,
      );
    },
  },
});
