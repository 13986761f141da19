import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { type Dialog, DialogContext } from '@/context/DialogContext';

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
	const [dialog, setDialog] = useState<Dialog>();
	return (
		<DialogContext value={setDialog}>
			<View className='flex-1' collapsable={false} aria-hidden={dialog !== undefined}>
				{children}
			</View>
			{dialog && <ConfirmDialog dialog={dialog} onClose={() => setDialog(undefined)} />}
		</DialogContext>
	);
}
