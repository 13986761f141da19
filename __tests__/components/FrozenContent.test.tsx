import { Text } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import { FrozenContent } from '@/components/ui/FrozenContent';

function buildContent(text: string, isFrozen: boolean) {
	return (
		<FrozenContent isFrozen={isFrozen}>
			<Text>{text}</Text>
		</FrozenContent>
	);
}

describe('FrozenContent', () => {
	it('should keep its children while frozen', () => {
		render(buildContent('Old', false));

		screen.rerender(buildContent('New', true));

		expect(screen.getByText('Old')).toBeOnTheScreen();
	});

	it('should show the latest children when it is no longer frozen', () => {
		render(buildContent('Old', true));

		screen.rerender(buildContent('New', false));

		expect(screen.getByText('New')).toBeOnTheScreen();
	});
});
