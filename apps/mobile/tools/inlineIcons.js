const paths = require('@mdi/js');

/** Metro bundles whole modules, and the icon set is 2.8 MB. This turns each imported icon into its path. */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(declaration) {
      if (declaration.node.source.value !== '@mdi/js') return;
      for (const { imported, local } of declaration.node.specifiers) {
        const path = paths[imported?.name];
        if (!path) throw declaration.buildCodeFrameError('Import icons that exist, one by one');
        for (const use of declaration.scope.getBinding(local.name).referencePaths) {
          if (use.parentPath.isObjectProperty()) use.parent.shorthand = false;
          use.replaceWith(types.stringLiteral(path));
        }
      }
      declaration.remove();
    },
  },
});
