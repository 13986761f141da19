import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { composeMessageText } from '@/domain/messages/messages';
import type { PlaceholderValues } from '@/domain/messages/templates';
import type { SenderDetails } from '@/domain/settings/settings';
import { useQueryContext, useSettings } from '@/hooks/useAppState';
import { addCalendarDays } from '@/utils/calendar';

interface ExampleMessageProps {
	body: string;
	sender: SenderDetails;
}

const EXAMPLE_AMOUNT_MINOR = 125_000;
const EXAMPLE_DAYS_OVERDUE = 9;

/** Previews a template with the values of an example invoice. */
export function ExampleMessage({ body, sender }: ExampleMessageProps): ReactNode {
	const { today, formatter } = useQueryContext();
	const { lastCurrency } = useSettings();
	const values: PlaceholderValues = {
		client: 'Example Studio',
		number: 'INV-0042',
		amount: formatter.formatMoney(EXAMPLE_AMOUNT_MINOR, lastCurrency),
		due_date: formatter.formatLongDate(addCalendarDays(today, -EXAMPLE_DAYS_OVERDUE)),
		days_overdue: formatter.formatCount(EXAMPLE_DAYS_OVERDUE, 'day'),
		promised_date: formatter.formatLongDate(addCalendarDays(today, -1)),
	};
	return (
		<View>
			<SectionHeader title='Preview' badge={<Badge label='Example' />} />
			<Card className='p-4'>
				<AppText>{composeMessageText({ body, values, sender })}</AppText>
			</Card>
		</View>
	);
}
