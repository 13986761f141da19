import type { Locator, Page } from '@playwright/test';

/** Ignores the screens that stay mounted below the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
	return page.getByText(text).filter({ visible: true }).first();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
	await page.getByRole('button', { name, exact: true }).first().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
	for (const name of names) await pressButton(page, name);
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
	await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function getBounds(
	locator: Locator,
): Promise<Record<'top' | 'bottom' | 'height', number>> {
	const box = await locator.boundingBox();
	if (!box) throw new Error('locator has no bounding box');
	return { top: box.y, bottom: box.y + box.height, height: box.height };
}
