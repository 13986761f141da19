import type { ReactNode } from 'react';

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface StepScreenProps {
	title: string;
	children: ReactNode;
	footer: ReactNode;
	onBack: () => void;
}

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** A later step of the import. Every kind of Back returns to the step before it. */
export function StepScreen({ title, children, footer, onBack }: StepScreenProps): ReactNode {
	const navigation = useNavigation();
	usePreventRemove(true, ({ data: { action } }) => {
		if (BACK_ACTION_TYPES.includes(action.type)) onBack();
		else navigation.dispatch(action);
	});

	return (
		<Screen
			header={<ScreenHeader title={title} onBack={onBack} />}
			isFooterGuardedOnMount
			footer={footer}>
			{children}
		</Screen>
	);
}
