const path = require('node:path');

const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.jsx': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

/** Compiles code that needs no Babel plugin, far faster. It does not hoist `jest.mock` calls. */
module.exports = {
	process(sourceText, sourcePath, { transformerConfig }) {
		return transformSync(sourceText, {
			loader: LOADERS[path.extname(sourcePath)],
			jsx: 'automatic',
			format: 'cjs',
			target: 'node20',
			// Jest runs CommonJS, so `import()` must become `require`.
			supported: { 'dynamic-import': false },
			sourcefile: sourcePath,
			sourcemap: sourcePath.includes('node_modules') ? false : 'both',
			...transformerConfig,
		});
	},
};
