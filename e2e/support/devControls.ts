import type { Page } from '@playwright/test';

import type { BrowserControls } from '@/dev/browser/browserControls';

type ControlName = keyof BrowserControls;

/** Calls a function of `globalThis.devControls` in the page. */
export function callDevControl<Name extends ControlName>(
	page: Page,
	name: Name,
	...args: Parameters<BrowserControls[Name]>
): Promise<Awaited<ReturnType<BrowserControls[Name]>>>;
export function callDevControl(
	page: Page,
	name: ControlName,
	...args: unknown[]
): Promise<unknown> {
	return page.evaluate(
		(call): unknown => Reflect.apply(devControls[call.name], undefined, call.args),
		{ name, args },
	);
}

export async function setPickedFile(page: Page, fileName: string, bytes: Buffer): Promise<void> {
	await callDevControl(page, 'setPickedFile', fileName, bytes.toString('base64'));
}
