import type { ReactNode } from 'react';

import { clsx } from 'clsx';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';

interface RowChipProps extends BadgeProps {
	invoiceNumber: string;
	/** The value of the enclosing `InvoiceRow`. */
	isProminent: boolean;
	onPress: () => void;
}

/** The next action of an `InvoiceRow`. Its 44-point touch target extends into the row's padding. */
export function RowChip({
	invoiceNumber,
	isProminent,
	onPress,
	...badgeProps
}: RowChipProps): ReactNode {
	return (
		<Touchable
			role='button'
			aria-label={badgeProps.label}
			accessibilityHint={`For invoice ${invoiceNumber}`}
			onPress={onPress}
			className={clsx(
				// Yoga ignores the margins of a child that is centered in a wrapping row.
				'-mb-[7px] max-w-full self-end active:opacity-60',
				isProminent ? '-mt-[3px] pb-[11px] pt-[7px]' : '-mt-[11px] pb-[7px] pt-[11px]',
			)}>
			<Badge {...badgeProps} />
		</Touchable>
	);
}
