import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Runs a binary of the project's packages without network access, and returns its output. */
export function runCommand(name: string, args: string[]): string {
	return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
		cwd: PROJECT_ROOT,
		env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
		encoding: 'utf8',
		stdio: 'pipe',
	});
}
