// Hermes can't compile `import(variable)`. zip.js has one, for custom codecs, which Sealbook never registers.
function rejectComputedImports({ template }) {
  return {
    visitor: {
      Import({ parentPath: call }, { filename }) {
        if (filename?.includes('@zip.js') && !call.get('arguments.0').isStringLiteral()) {
          call.replaceWith(template.expression.ast`Promise.reject(new Error('Custom codecs are not available.'))`);
        }
      },
    },
  };
}

module.exports = { presets: ['babel-preset-expo'], plugins: [rejectComputedImports] };
