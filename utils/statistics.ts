/** Returns the middle value, or the mean of the two middle values. */
export function getMedian(values: readonly number[]): number {
	const sortedValues = [...values].sort((first, second) => first - second);
	const lowerValue = sortedValues[Math.floor((values.length - 1) / 2)];
	const upperValue = sortedValues[Math.floor(values.length / 2)];
	if (lowerValue === undefined || upperValue === undefined) {
		throw new RangeError('values is empty, so it has no median');
	}
	return (lowerValue + upperValue) / 2;
}
