import { getGreetingName } from '@/domain/messages/greeting';

describe('getGreetingName', () => {
	it.each([
		['Alder Studio Ltd', 'Alder Studio'],
		['Acme, Inc.', 'Acme'],
		['ACME L.L.C.', 'ACME'],
		['Wattle Pty Ltd', 'Wattle'],
		['Neem Private Limited', 'Neem'],
		['Birke & Söhne GmbH', 'Birke & Söhne'],
		['Birke GmbH & Co. KG', 'Birke'],
		['Linde UG (haftungsbeschränkt)', 'Linde'],
		['Atelier Chêne SARL', 'Atelier Chêne'],
		['Roble, S.A. de C.V.', 'Roble'],
		['Olmo S.p.A.', 'Olmo'],
		['De Eik B.V.', 'De Eik'],
		['Sobreiro, Unipessoal Lda.', 'Sobreiro'],
	])('should shorten %p to %p', (name, expectedName) => {
		expect(getGreetingName({ name })).toBe(expectedName);
	});

	it.each(['Harbor Spa', 'Maria Sa', 'Smith & Co.', 'Zinc', 'Limited', 'Ltd Edition Prints'])(
		'should keep %p',
		(name) => {
			expect(getGreetingName({ name })).toBe(name);
		},
	);

	it('should use a greeting name as it was typed', () => {
		expect(getGreetingName({ name: 'Alder', greetingName: 'Alder Ltd' })).toBe('Alder Ltd');
	});
});
