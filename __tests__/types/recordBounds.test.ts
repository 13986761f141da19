import * as z from 'zod';

import { recordCollectionsSchema } from '@/types/records';
import { getJsonFields } from '@/utils/json';

/** A pattern bounds a text when it matches to the end and has no open quantifier. */
function hasBoundedPattern(node: unknown): boolean {
	const { pattern, allOf } = getJsonFields(node);
	if (Array.isArray(allOf)) return allOf.some(hasBoundedPattern);
	return typeof pattern === 'string' && pattern.endsWith('$') && !/[+*]|,\}/.test(pattern);
}

/** `fields` is one node of a JSON Schema. */
function isUnbounded(fields: Record<string, unknown>): boolean {
	if (fields.type === 'array') return fields.maxItems === undefined;
	if (fields.type !== 'string' || hasBoundedPattern(fields)) return false;
	return (fields.maxLength ?? fields.enum ?? fields.const) === undefined;
}

function findUnboundedNodes(node: unknown, path: string[]): string[] {
	const fields = getJsonFields(node);
	if (isUnbounded(fields)) return [path.join('.')];
	return Object.entries(fields).flatMap(([name, child]) =>
		findUnboundedNodes(child, [...path, name]),
	);
}

function findUnboundedPaths(schema: z.ZodType): string[] {
	const recordSchema = schema instanceof z.ZodArray ? schema.element : schema;
	return findUnboundedNodes(z.toJSONSchema(recordSchema), []);
}

// Android cannot read a stored value above 2 MB, so a restored record must have a maximum size.
describe('record schemas', () => {
	it.each(Object.entries(recordCollectionsSchema.shape))(
		'should bound every text and list of the %s',
		(_name, schema) => {
			expect(findUnboundedPaths(schema)).toEqual([]);
		},
	);

	it('should detect an unbounded timestamp', () => {
		expect(findUnboundedPaths(z.object({ at: z.iso.datetime() }))).toEqual(['properties.at']);
	});
});
