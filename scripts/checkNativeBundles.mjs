// Fails unless each exported bundle is Hermes bytecode that contains no development module.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../dist/native');
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|__tests__|e2e|bench)\//;

function readJson(relativePath) {
	return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform) {
	const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
	assert.equal(path.extname(bundlePath), '.hbc', `${bundlePath} is not Hermes bytecode`);

	const { sources } = readJson(`${bundlePath}.map`);
	// If the path format changed, the pattern would match nothing and the check would always pass.
	assert(sources.includes('/AppRoot.tsx'), `${bundlePath}.map does not list /AppRoot.tsx`);

	const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
	assert.equal(
		developmentModules.length,
		0,
		`${platform} bundle contains ${developmentModules.join(', ')}`,
	);

	const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
	console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}

checkBundle('ios');
checkBundle('android');
