import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, runAction } from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';

/** Launches the app, by default on Import, with `contents` as the file that the user will pick. */
export async function renderImport(contents: string | Uint8Array, options: RenderAppOptions = {}) {
	const app = await renderApp({ route: '/import', ...options });
	app.services.filePicker.setPickedFile('invoices.csv', Buffer.from(contents));
	return { ...app, getRecords: () => app.store.state.getState().records };
}

export async function renderImportPreview(
	contents: string | Uint8Array,
	options?: RenderAppOptions,
) {
	const app = await renderImport(contents, options);
	await pressButton('Choose file');
	return app;
}

export function getCheckbox(name: RegExp) {
	return screen.getByRole('checkbox', { name });
}

export async function pressCheckbox(name: RegExp) {
	const checkbox = getCheckbox(name);
	await runAction(() => fireEvent.press(checkbox));
}
