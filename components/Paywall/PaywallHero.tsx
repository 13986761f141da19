import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { FREE_ACTIVE_INVOICE_LIMIT } from '@/domain/invoices/limits';
import type { PaywallReason } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';

interface PaywallHeroProps {
	/** A route parameter: a `PaywallReason`, or anything else for the general headline. */
	reason?: string;
}

interface Headline {
	title: string;
	subtitle: string;
}

const GENERAL_HEADLINE: Headline = {
	title: 'Follow every invoice through to paid',
	subtitle: `Free allows ${FREE_ACTIVE_INVOICE_LIMIT} active invoices and the first reminder.`,
};

const PRO_HEADLINE: Headline = {
	title: 'You have Pro',
	subtitle: 'Everything below is unlocked. Thank you.',
};

const HEADLINES: Record<PaywallReason, Headline> = {
	limit: {
		title: 'Make room for every invoice',
		subtitle: `Free allows ${FREE_ACTIVE_INVOICE_LIMIT} active invoices. Pro has no limit.`,
	},
	sequence: {
		title: "Keep going when friendly isn't enough",
		subtitle: 'Free covers the first reminder. Pro adds firm and final ones, on your schedule.',
	},
	templates: {
		title: 'Say it in your own words',
		subtitle: 'Free uses the default templates. Pro lets you rewrite each one.',
	},
	reports: {
		title: "See what's late and what's coming",
		subtitle: 'Free shows your totals. Pro adds reports and a forecast.',
	},
	statement: {
		title: 'Put it all on one statement',
		subtitle: 'Free covers messages. Pro adds a PDF of what a client owes.',
	},
	export: {
		title: 'Hand over a clean export',
		subtitle: 'Free exports end with a watermark line. Pro leaves it out.',
	},
};

export function PaywallHero({ reason }: PaywallHeroProps): ReactNode {
	const { isPro } = useQueryContext();
	const reasonHeadline = Object.entries(HEADLINES).find(([key]) => key === reason)?.[1];
	const { title, subtitle } = isPro ? PRO_HEADLINE : (reasonHeadline ?? GENERAL_HEADLINE);
	return (
		<SummaryCard className='items-start'>
			<Badge label='Dueward Pro' icon='star-four-points' tone='accent' />
			<AppText role='heading' variant='title' color='onSummary' className='mt-3'>
				{title}
			</AppText>
			<AppText variant='caption' color='onSummary' className='mt-1'>
				{subtitle}
			</AppText>
		</SummaryCard>
	);
}
