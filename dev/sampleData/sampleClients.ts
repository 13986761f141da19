import type { ClientInput } from '@/domain/clients/clients';

/** Invented businesses, with reserved example addresses and phone numbers. */
export const SAMPLE_CLIENTS: ClientInput[] = [
	{
		id: 'harbor',
		name: 'Harbor Coffee Co.',
		email: 'accounts@harbor.example.com',
		phone: '+1 202 555 0143',
	},
	{
		id: 'northfield',
		name: 'Northfield Studio',
		email: 'billing@northfield.example.com',
		contactNote: 'Runs payments on Fridays. Quote the purchase order number.',
	},
	{ id: 'lumen', name: 'Atelier Lumen', email: 'compta@lumen.example.com', language: 'fr' },
	{ id: 'pine', name: 'Pine & Post', phone: '+1 503 555 0118' },
	{
		id: 'brightwater',
		name: 'Brightwater Media',
		greetingName: 'Brightwater team',
		email: 'payables@brightwater.example.com',
		phone: '+1 415 555 0172',
	},
	{ id: 'oakline', name: 'Oakline Architects', email: 'office@oakline.example.com' },
	{
		id: 'little-oak',
		name: 'Little Oak Nursery',
		email: 'office@littleoak.example.com',
		phone: '+1 503 555 0164',
	},
	{ id: 'juniper', name: 'Juniper Books' },
];
