import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import * as z from 'zod';

import { PROJECT_ROOT, runCommand } from '@/__tests__/native/runCommand';
import { PALETTES } from '@/utils/theme';

interface ModResults {
	ios: { infoPlist: InfoPlist; entitlements: object };
	android: {
		manifest: AndroidConfig.Manifest.AndroidManifest;
		gradleProperties: AndroidConfig.Properties.PropertiesItem[];
		styles: AndroidConfig.Resources.ResourceXML;
		colors: AndroidConfig.Resources.ResourceXML;
		colorsNight: AndroidConfig.Resources.ResourceXML;
	};
}

const introspectionSchema = z.object({
	_internal: z.object({ modResults: z.custom<ModResults>() }),
});

const PNG_COLOR_TYPE_RGBA = 6;

function readPngHeader(fileName: string): { width: number; height: number; hasAlpha: boolean } {
	const bytes = readFileSync(path.join(PROJECT_ROOT, 'assets/images', fileName));
	return {
		width: bytes.readUInt32BE(16),
		height: bytes.readUInt32BE(20),
		hasAlpha: bytes.readUInt8(25) === PNG_COLOR_TYPE_RGBA,
	};
}

describe('native configuration', () => {
	let ios: ModResults['ios'];
	let android: ModResults['android'];

	beforeAll(() => {
		const output = runCommand('expo', ['config', '--type', 'introspect', '--json']);
		const config = introspectionSchema.parse(JSON.parse(output));
		({ ios, android } = config._internal.modResults);
	});

	describe('iOS', () => {
		it('should declare the scene manifest that iOS 27 requires at launch', () => {
			expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
				UISceneConfigurations: {
					UIWindowSceneSessionRoleApplication: [
						{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
					],
				},
			});
		});

		it('should request no entitlement', () => {
			expect(ios.entitlements).toEqual({});
		});

		it('should declare no protected resource', () => {
			const keys = Object.keys(ios.infoPlist);

			expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
		});

		it('should declare no background mode', () => {
			expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
		});

		it('should exclude the records from backup', () => {
			expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
		});

		it('should follow the system appearance', () => {
			expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
		});

		it('should support all four orientations on an iPad', () => {
			expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
		});

		it('should lock an iPhone to portrait, where a form fits above the keyboard', () => {
			expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
				'UIInterfaceOrientationPortrait',
			]);
		});
	});

	describe('Android', () => {
		function getApplication(): AndroidConfig.Manifest.ManifestApplication | undefined {
			return android.manifest.manifest.application?.[0];
		}

		function getPermissionNames({ isBlocked }: { isBlocked: boolean }): string[] {
			return (android.manifest.manifest['uses-permission'] ?? [])
				.filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
				.map(({ $ }) => $['android:name']);
		}

		it('should disable cloud backup', () => {
			expect(getApplication()?.$['android:allowBackup']).toBe('false');
		});

		it('should apply the data extraction rules', () => {
			expect(getApplication()?.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
		});

		it('should declare only the network and vibration permissions in the app manifest', () => {
			expect(getPermissionNames({ isBlocked: false })).toEqual([
				'android.permission.INTERNET',
				'android.permission.VIBRATE',
			]);
		});

		it.each([
			['android.permission.READ_EXTERNAL_STORAGE', 'expo-file-system'],
			['android.permission.USE_BIOMETRIC', 'androidx.biometric'],
			['android.permission.READ_APP_BADGE', 'ShortcutBadger'],
			['com.google.android.c2dm.permission.RECEIVE', 'firebase-messaging'],
			['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE', 'installreferrer'],
		])('should block %s from %s', (permissionName) => {
			expect(getPermissionNames({ isBlocked: true })).toContain(permissionName);
		});

		it('should raise the AsyncStorage limit to 128 MB', () => {
			expect(android.gradleProperties).toContainEqual({
				type: 'property',
				key: 'AsyncStorage_db_size_in_MB',
				value: '128',
			});
		});

		it('should give the theme an accent color', () => {
			const appTheme = android.styles.resources.style?.find(({ $ }) => $.name === 'AppTheme');

			expect(appTheme?.item).toContainEqual({
				$: { name: 'colorAccent' },
				_: '@color/colorAccent',
			});
		});

		it.each([
			['light', 'colors'],
			['dark', 'colorsNight'],
		] as const)('should match the %s accent to the primary color', (scheme, resourceName) => {
			expect(android[resourceName].resources.color).toContainEqual({
				$: { name: 'colorAccent' },
				_: PALETTES[scheme].primary,
			});
		});

		it('should not lock the orientation', () => {
			expect(getApplication()?.activity?.[0]?.$['android:screenOrientation']).toBeUndefined();
		});

		it.each([
			['light', 'colors'],
			['dark', 'colorsNight'],
		] as const)('should match the %s splash to the theme background', (scheme, resourceName) => {
			expect(android[resourceName].resources.color).toContainEqual({
				$: { name: 'splashscreen_background' },
				_: PALETTES[scheme].background,
			});
		});
	});
});

describe('autolinking', () => {
	it.each([
		['apple', '"class":"StoreBillingModule"'],
		['android', '"classifier":"app.dueward.storebilling.StoreBillingModule"'],
	])('should resolve the billing module for %s', (platform, expectedEntry) => {
		const output = runCommand('expo-modules-autolinking', ['resolve', '-p', platform, '--json']);

		expect(output).toContain(expectedEntry);
	});
});

describe('images', () => {
	it.each([
		['icon.png', 1024, false],
		['icon-dark.png', 1024, false],
		['adaptive-foreground.png', 432, true],
		['adaptive-monochrome.png', 432, true],
		['notification.png', 96, true],
		['splash-light.png', 800, true],
		['splash-dark.png', 800, true],
	])('should provide %s at %i px with hasAlpha %s', (fileName, size, hasAlpha) => {
		expect(readPngHeader(fileName)).toEqual({ width: size, height: size, hasAlpha });
	});
});
