import { ignoreProgress } from '@/dev/recordInput';
import { parseIntactField, parseIntactObjects, stringifyInBatches } from '@/utils/json';

describe('parseIntactObjects', () => {
	it.each([
		['a truncated array', '[{"a":1},{"a":2},{"a', [{ a: 1 }, { a: 2 }]],
		['a lost quote', '[{"a":"x},{"a":"y"},{"a":"z"}]', [{ a: 'y' }, { a: 'z' }]],
		['braces in a text', '[{"a":"},{"},{"a":"{\\"b\\":1}"}', [{ a: '},{' }, { a: '{"b":1}' }]],
		['a nested object in a corrupt one', '[{"a":?,"b":{"c":1}},{"a":2}]', [{ a: 2 }]],
		['no object', 'null', []],
	])('should read %s', (_description, text, expectedObjects) => {
		expect(parseIntactObjects(text)).toEqual(expectedObjects);
	});
});

describe('parseIntactField', () => {
	it('should read a field before the corrupt part', () => {
		expect(parseIntactField('{"a":{"b":{"c":1}},"d":[', 'a')).toEqual({ b: { c: 1 } });
	});

	it('should return undefined for a corrupt field', () => {
		expect(parseIntactField('{"a":{"b":?}}', 'a')).toBeUndefined();
	});
});

describe('stringifyInBatches', () => {
	it('should equal JSON.stringify', async () => {
		const fields = { empty: [], numbers: [...Array(1001).keys()], 'a"b': { text: 'ü' } };
		expect(await stringifyInBatches(fields, ignoreProgress)).toBe(JSON.stringify(fields));
	});
});
