import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MenuTriggerProps } from '@/dev/menu/DevMenu';

/** Fits in the screens' side margin, so that it covers none of their controls. */
export function EdgeHandle({ onOpen }: MenuTriggerProps): ReactElement {
	return (
		<Pressable role='button' aria-label='Open dev menu' style={styles.target} onPress={onOpen}>
			<View style={styles.handle} />
		</Pressable>
	);
}

const styles = StyleSheet.create({
	target: { position: 'absolute', top: '45%', left: 0, width: 16, paddingVertical: 8 },
	handle: {
		width: 6,
		height: 44,
		borderTopRightRadius: 6,
		borderBottomRightRadius: 6,
		backgroundColor: '#80868B99',
	},
});
