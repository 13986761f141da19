import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { type Dialog, DialogContext } from '@/context/DialogContext';

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
	const [dialog, setDialog] = useState<Dialog>();
	return (
		<DialogContext value={setDialog}>
			<TouchGuard
				// A closing dialog uncovers the controls behind its buttons.
				contentKey={dialog ? 'covered' : 'uncovered'}
				isBlockingOnMount={false}
				className='flex-1'
				aria-hidden={dialog !== undefined}>
				{children}
			</TouchGuard>
			{dialog && <ConfirmDialog dialog={dialog} onClose={() => setDialog(undefined)} />}
		</DialogContext>
	);
}
