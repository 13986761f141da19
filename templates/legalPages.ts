interface LegalSection {
	heading: string;
	text: string;
}

interface LegalPage {
	id: 'disclaimer' | 'terms' | 'privacy';
	title: string;
	sections: LegalSection[];
}

export const LEGAL_PAGES: LegalPage[] = [
	{
		id: 'disclaimer',
		title: 'Disclaimer',
		sections: [
			{
				heading: 'An organizing tool',
				text: 'Dueward helps you keep track of unpaid invoices. It does not give accounting, legal, collection or financial advice.',
			},
			{
				heading: 'Check before you send',
				text: 'Rules on payment reminders differ between countries and contracts. Read each message and check your local rules before you send it. Dueward never contacts a client.',
			},
			{
				heading: 'Figures come from your entries',
				text: 'Totals, reports and statements are only as accurate as what you enter or import. The forecast is an estimate.',
			},
		],
	},
	{
		id: 'terms',
		title: 'Terms',
		sections: [
			{
				heading: 'Using Dueward',
				text: 'You may use Dueward for your own work on devices that you own or control. You are responsible for the records you enter and the messages you send. The standard terms of the store you got it from also apply.',
			},
			{
				heading: 'Free and Pro',
				text: 'Dueward works without a subscription for up to three active invoices. Pro is a monthly or annual subscription, charged to your store account at the price shown before you buy.',
			},
			{
				heading: 'Renewal and cancellation',
				text: 'Pro renews automatically unless you cancel it in your store account at least 24 hours before the period ends. A free trial becomes a paid subscription in the same way. The store handles refunds.',
			},
			{
				heading: 'If Pro ends',
				text: 'You keep all your records, and can still edit them, log payments, export and back up. You can add invoices again once fewer than three are active.',
			},
			{
				heading: 'No warranty',
				text: 'As far as the law allows, Dueward is provided as it is, without warranty. Your records exist only on your device, so keep a backup. Nothing here limits your rights as a consumer.',
			},
		],
	},
	{
		id: 'privacy',
		title: 'Privacy Policy',
		sections: [
			{
				heading: 'Your records stay on this device',
				text: "Invoices, clients and messages are kept in the app's protected storage. They are left out of the system's cloud backup, and we never receive them.",
			},
			{
				heading: 'Moving to a new device',
				text: 'A new iPhone or iPad needs a backup file. From Android 12, a direct transfer between two devices can also carry your records.',
			},
			{
				heading: 'No account, no tracking',
				text: 'Dueward has no sign-in, advertising, analytics or cross-app tracking.',
			},
			{
				heading: 'Notifications',
				text: 'Notifications are scheduled on the device. They show an invoice number, never an amount or a client name.',
			},
			{
				heading: 'Purchases',
				text: 'The App Store or Google Play handles purchases under its own privacy policy. Dueward asks it for prices and for the status of your subscription, and tells it nothing about your invoices.',
			},
			{
				heading: 'What you share',
				text: 'A message, export, statement or backup leaves Dueward only when you copy it or pass it to another app. Anyone who holds such a file can read it.',
			},
			{
				heading: 'Deleting your data',
				text: 'Choose Erase all data in Settings, or uninstall the app.',
			},
		],
	},
];

/** Returns the Privacy Policy's closing sections, without those whose value is not set. */
export function getDeveloperSections(developerName = '', developerContact = ''): LegalSection[] {
	return [
		{ heading: 'Developer', text: developerName },
		{ heading: 'Contact', text: developerContact },
	].filter(({ text }) => text !== '');
}
