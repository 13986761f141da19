import { memo, type ReactNode } from 'react';

interface FrozenContentProps {
	isFrozen: boolean;
	children: ReactNode;
}

/** While `isFrozen`, keeps the `children` that it has and skips its parent's renders. */
export const FrozenContent = memo(
	function FrozenContent({ children }: FrozenContentProps): ReactNode {
		return children;
	},
	(_previousProps, { isFrozen }) => isFrozen,
);
