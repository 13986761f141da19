import { type ComponentType, type ReactElement, useCallback, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { MenuItem, MenuSection } from '@/dev/menu/menuSections';

export interface MenuTriggerProps {
	onOpen: () => void;
}

interface DevMenuProps {
	getSections: () => MenuSection[];
	Trigger: ComponentType<MenuTriggerProps>;
}

interface MenuContent {
	sections: MenuSection[];
	errorMessage?: string;
}

export function DevMenu({ getSections, Trigger }: DevMenuProps): ReactElement {
	const [content, setContent] = useState<MenuContent>();
	const showMenu = useCallback(() => setContent({ sections: getSections() }), [getSections]);
	const closeMenu = (): void => setContent(undefined);

	async function handleItemPress({ onPress, shouldCloseMenu }: MenuItem): Promise<void> {
		try {
			await onPress();
			if (shouldCloseMenu) closeMenu();
			else setContent((openContent) => openContent && { sections: getSections() });
		} catch (error) {
			setContent({ sections: getSections(), errorMessage: String(error) });
		}
	}

	if (!content) return <Trigger onOpen={showMenu} />;

	return (
		<Modal transparent aria-label='Dev menu' onRequestClose={closeMenu}>
			<View style={styles.backdrop}>
				<View style={styles.panel}>
					<View style={styles.header}>
						<Text role='heading' style={styles.title}>
							Dev menu
						</Text>
						<Pressable role='button' style={styles.item} onPress={closeMenu}>
							<Text style={styles.itemLabel}>Close</Text>
						</Pressable>
					</View>
					{content.errorMessage && <Text style={styles.error}>{content.errorMessage}</Text>}
					<ScrollView>
						{content.sections.map(({ title, items }) => (
							<View key={title} style={styles.section}>
								<Text style={styles.sectionTitle}>{title}</Text>
								{items.map((item, itemIndex) => (
									<Pressable
										key={itemIndex}
										role='button'
										style={({ pressed }) => [
											styles.item,
											(pressed || item.isSelected) && styles.selectedItem,
										]}
										onPress={() => void handleItemPress(item)}>
										<Text style={styles.itemLabel}>{item.label}</Text>
									</Pressable>
								))}
							</View>
						))}
					</ScrollView>
				</View>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		backgroundColor: '#00000080',
	},
	panel: {
		width: '92%',
		maxWidth: 480,
		maxHeight: '84%',
		padding: 16,
		borderRadius: 16,
		backgroundColor: '#202124',
	},
	header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
	title: { color: '#FFFFFF', fontSize: 18, fontWeight: '600' },
	error: { marginTop: 8, color: '#F28B82' },
	section: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 16 },
	sectionTitle: { width: '100%', color: '#BDC1C6', fontSize: 13 },
	item: {
		maxWidth: '100%',
		minHeight: 44,
		justifyContent: 'center',
		paddingHorizontal: 12,
		borderRadius: 10,
		backgroundColor: '#3C4043',
	},
	selectedItem: { backgroundColor: '#1967D2' },
	itemLabel: { color: '#FFFFFF', fontSize: 14 },
});
