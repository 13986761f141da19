import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { PROJECT_ROOT, runCommand } from '@/__tests__/native/runCommand';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

// Covers the generated files that introspection does not report.
describe('prebuild output', () => {
	let outputDirectory: string;

	beforeAll(() => {
		outputDirectory = mkdtempSync(path.join(tmpdir(), 'dueward-prebuild-'));
		for (const name of PREBUILD_INPUTS) {
			cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
		}
		const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
		symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
		runCommand('expo', ['prebuild', outputDirectory, '--no-install']);
	});

	afterAll(() => rmSync(outputDirectory, { recursive: true }));

	function readOutput(relativePath: string): string {
		return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
	}

	function readExtractionRules() {
		return XML.parseXMLAsync(readOutput('android/app/src/main/res/xml/data_extraction_rules.xml'));
	}

	it('should leave starting React Native to the iOS scene delegate', () => {
		const appDelegate = readOutput('ios/Dueward/AppDelegate.swift');

		expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
		expect(appDelegate).not.toContain('startReactNative');
	});

	it('should transfer only the records to a new Android device', async () => {
		expect(await readExtractionRules()).toHaveProperty('data-extraction-rules.device-transfer', [
			{ include: [{ $: { domain: 'database', path: 'RKStorage' } }] },
		]);
	});

	it('should exclude the records from Android cloud backup', async () => {
		expect(await readExtractionRules()).toHaveProperty(
			'data-extraction-rules.cloud-backup.0.exclude',
			expect.arrayContaining([{ $: { domain: 'database', path: '.' } }]),
		);
	});
});
