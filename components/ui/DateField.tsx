import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { FieldValue } from '@/components/ui/FieldValue';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/AppContext';
import { useQueryContext } from '@/hooks/useAppState';
import type { IsoDate } from '@/types/records';
import { toIsoDate, toLocalInstant } from '@/utils/calendar';

export interface DateFieldProps extends FieldProps {
	value: IsoDate;
	minimumDate?: IsoDate;
	maximumDate?: IsoDate;
	onChange: (date: IsoDate) => void;
}

export function DateField({
	value,
	minimumDate,
	maximumDate,
	onChange,
	...fieldProps
}: DateFieldProps): ReactNode {
	const { DateTimeDialog } = useServices();
	const { today, formatter } = useQueryContext();
	const [isOpen, setIsOpen] = useState(false);
	const text =
		value === today
			? `Today, ${formatter.formatShortDate(value)}`
			: formatter.formatMediumDate(value);

	function handleOpen(): void {
		Keyboard.dismiss();
		setIsOpen(true);
	}

	function handleConfirm(instant: Date): void {
		setIsOpen(false);
		onChange(toIsoDate(instant));
	}

	return (
		<FieldFrame {...fieldProps} isFocused={isOpen}>
			<Touchable
				role='button'
				aria-label={`${fieldProps.label}, ${text}`}
				onPress={handleOpen}
				className='active:opacity-60'>
				<FieldValue text={text} icon='calendar-outline' />
			</Touchable>
			{isOpen && (
				<DateTimeDialog
					mode='date'
					title={fieldProps.label}
					value={toLocalInstant(value)}
					minimumDate={minimumDate ? toLocalInstant(minimumDate, '00:00') : undefined}
					maximumDate={maximumDate ? toLocalInstant(maximumDate, '23:59') : undefined}
					onConfirm={handleConfirm}
					onCancel={() => setIsOpen(false)}
				/>
			)}
		</FieldFrame>
	);
}
