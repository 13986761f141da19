import { addFormulaGuard, formatCsv, parseCsv } from '@/utils/csv';

function parseCells(text: string, delimiter = ',') {
	return parseCsv(text, delimiter).map(({ cells }) => cells);
}

describe('addFormulaGuard', () => {
	it.each(['=1+1', '+Plus', '-Minus', '@Home', '\tTab', '\rReturn'])('should guard %j', (text) => {
		expect(addFormulaGuard(text)).toBe(`'${text}`);
	});

	it.each(['=1+1', "'=1+1", "''+1", "'t Hoekje"])('should be reversed by parsing %j', (text) => {
		expect(parseCells(formatCsv([[addFormulaGuard(text)]]))).toEqual([[text]]);
	});
});

describe('parseCsv', () => {
	it.each([
		['LF', '\n'],
		['CRLF', '\r\n'],
		['CR', '\r'],
	])('should count empty lines and lines inside a cell with %s', (_name, lineBreak) => {
		const text = ['\ufeffa,b', '', '"first', 'second",c', 'd,e'].join(lineBreak);

		expect(parseCsv(text, ',').map(({ lineNumber }) => lineNumber)).toEqual([1, 3, 5]);
	});

	it('should read a quoted cell after a space', () => {
		expect(parseCells('a, "1,200.00", b')).toEqual([['a', '1,200.00', 'b']]);
	});

	it('should unwrap a text formula', () => {
		expect(parseCells('="0042",a')).toEqual([['0042', 'a']]);
	});

	it('should not join tab-separated rows between two quotes', () => {
		expect(parseCells('A\t"will pay\nB\tmonitor 27"', '\t')).toEqual([
			['A', '"will pay'],
			['B', 'monitor 27"'],
		]);
	});

	it('should keep a multi-line cell beside an unescaped quote', () => {
		expect(parseCells('A\t"One\n""Two"""\n"\t"\n"\t2', '\t')).toEqual([
			['A', 'One\n"Two"'],
			['"', '"'],
			['"', '2'],
		]);
	});

	it('should keep unescaped quotes in tab-separated text', () => {
		expect(parseCells('"Blue" Studio\t1\nBirch\t2', '\t')).toEqual([
			['"Blue" Studio', '1'],
			['Birch', '2'],
		]);
	});
});

describe('formatCsv with another delimiter in a cell', () => {
	it.each([
		['x;=1+1', '\ufeff"x;=1+1",y'],
		['x\t=1+1', '\ufeff"x\t=1+1",y'],
	])('should quote %j', (cell, expectedText) => {
		expect(formatCsv([[cell, 'y']])).toBe(expectedText);
	});
});
