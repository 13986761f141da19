import { ScrollView, View } from 'react-native';

import { returnToForeground } from '@/__tests__/support/deviceEvents';
import { pressButton } from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';

describe('a sheet with an invalid date', () => {
	it('should scroll to the date field on Save', async () => {
		const { services } = await renderInvoiceDetail({ now: '2027-03-02' });
		await pressButton('Record promise');
		services.setNow(new Date('2027-04-01T12:00'));
		await returnToForeground();
		jest
			.spyOn(View.prototype, 'measureLayout')
			.mockImplementation((_content, onSuccess) => onSuccess(0, 120, 300, 48));
		const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

		await pressButton('Save promise');

		expect(scrollTo).toHaveBeenLastCalledWith({ y: 112 });
	});
});
