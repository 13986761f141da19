import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';

export interface Choice<Value> {
	value: Value;
	label: string;
	icon?: IconName;
	hint?: string;
}

interface ChoiceChipsProps<Value> {
	/** Names the group for screen readers. */
	label: string;
	choices: readonly Choice<Value>[];
	value: Value | undefined;
	onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
	label,
	choices,
	value,
	onChange,
}: ChoiceChipsProps<Value>): ReactNode {
	const selectedChoice = choices.find((choice) => choice.value === value);
	return (
		<View role='radiogroup' aria-label={label} className='-my-1.5 flex-row flex-wrap gap-x-2'>
			{choices.map((choice) => (
				<Chip
					key={choice.label}
					label={choice.label}
					icon={choice.icon}
					hint={choice.hint}
					isSelected={choice === selectedChoice}
					onPress={() => onChange(choice.value)}
				/>
			))}
		</View>
	);
}
