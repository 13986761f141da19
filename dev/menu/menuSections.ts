import type { BrowserControls } from '@/dev/browser/browserControls';
import type { DevControls } from '@/dev/devControls';
import { addCalendarDays, toIsoDate } from '@/utils/calendar';

export interface MenuItem {
	label: string;
	onPress: () => Promise<void> | void;
	isSelected?: boolean;
	/** True when the result is on the screen behind the menu. */
	shouldCloseMenu?: boolean;
}

export interface MenuSection {
	title: string;
	items: MenuItem[];
}

const DATE_STEPS = [
	{ label: '−1 day', dayCount: -1 },
	{ label: '+1 day', dayCount: 1 },
	{ label: '+7 days', dayCount: 7 },
	{ label: '+30 days', dayCount: 30 },
];

function buildChoiceItems<Value extends string>(
	values: Value[],
	selectedValue: Value,
	onSelect: (value: Value) => Promise<void> | void,
): MenuItem[] {
	return values.map((value) => ({
		label: value,
		isSelected: value === selectedValue,
		onPress: () => onSelect(value),
	}));
}

function buildStorageItems(controls: DevControls): MenuItem[] {
	return [
		{ label: 'Load sample data', onPress: controls.loadSampleData },
		{ label: 'Erase records', onPress: controls.eraseRecords },
		{ label: 'Fail next write', onPress: controls.failNextWrite },
		{ label: 'Fail a read', onPress: controls.simulateReadFailure },
	].map((item) => ({ ...item, shouldCloseMenu: true }));
}

function buildDateItems({ getDate, setDate }: DevControls): MenuItem[] {
	const stepItems = DATE_STEPS.map(({ label, dayCount }) => ({
		label,
		onPress: () => setDate(addCalendarDays(getDate(), dayCount)),
	}));
	return [...stepItems, { label: 'System date', onPress: () => setDate() }];
}

function buildAccountItems(controls: DevControls): MenuItem[] {
	const { subscription, isRestoreRequired, isTrialEligible, pendingProductId } =
		controls.getStoreAccount();
	const items: MenuItem[] = [
		{
			label: 'Free or expired',
			isSelected: !subscription,
			onPress: () => controls.setProEntitlement(false),
		},
		{
			label: 'Pro',
			isSelected: subscription && !isRestoreRequired,
			onPress: () => controls.setProEntitlement(true),
		},
		{
			label: 'Pro after Restore',
			isSelected: isRestoreRequired,
			onPress: controls.setRestorablePurchase,
		},
		{
			label: 'Trial eligible',
			isSelected: isTrialEligible,
			onPress: () => controls.setTrialEligibility(!isTrialEligible),
		},
	];
	if (!pendingProductId) return items;
	return [
		...items,
		{ label: 'Approve pending purchase', onPress: controls.approvePendingPurchase },
	];
}

export function buildMenuSections(controls: DevControls): MenuSection[] {
	return [
		{ title: 'Records', items: buildStorageItems(controls) },
		{ title: `Date: ${controls.getDate()}`, items: buildDateItems(controls) },
		{ title: 'Store account', items: buildAccountItems(controls) },
		{
			title: 'Store connection',
			items: buildChoiceItems(
				['online', 'slow', 'unreachable'],
				controls.getStoreConnection(),
				controls.setStoreConnection,
			),
		},
		{
			title: 'Next purchase',
			items: buildChoiceItems(
				['purchased', 'pending', 'cancelled', 'failed'],
				controls.getNextPurchaseResult(),
				controls.setNextPurchaseResult,
			),
		},
	];
}

export function buildNotifierSections(controls: BrowserControls): MenuSection[] {
	const noticeItems = controls.getScheduledNotices().map(({ localId, fireAt, text }) => ({
		label: `${toIsoDate(fireAt)} ${text}`,
		shouldCloseMenu: true,
		onPress: () => controls.fireNotice(localId),
	}));

	return [
		{
			title: 'Notification permission',
			items: buildChoiceItems(
				['undetermined', 'granted', 'denied'],
				controls.getNotificationPermission(),
				controls.setNotificationPermission,
			),
		},
		{
			title: `Tap a notice (${noticeItems.length} scheduled)`,
			items: [
				...noticeItems,
				{
					label: 'For a deleted invoice',
					shouldCloseMenu: true,
					onPress: () => controls.tapDeliveredNotice('deleted-invoice'),
				},
			],
		},
	];
}
