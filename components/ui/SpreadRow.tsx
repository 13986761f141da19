import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { clsx } from 'clsx';

/**
 * Puts its children at opposite ends of a line, and wraps them when they do not fit.
 * A child with `grow` and a basis must not have `shrink`: Yoga would ignore the basis and never wrap.
 */
export function SpreadRow({ className, ...viewProps }: ViewProps): ReactNode {
	return (
		<View
			className={clsx(
				'flex-row flex-wrap content-center items-center justify-between gap-x-3',
				className,
			)}
			{...viewProps}
		/>
	);
}
