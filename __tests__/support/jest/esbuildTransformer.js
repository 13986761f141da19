const { transformSync } = require('esbuild');

/** Compiles TypeScript that needs no Babel plugin. It does not hoist `jest.mock` calls. */
module.exports = {
	process(sourceText, sourcePath) {
		return transformSync(sourceText, {
			loader: 'ts',
			format: 'cjs',
			target: 'node20',
			sourcefile: sourcePath,
			sourcemap: 'both',
		});
	},
};
