import { createContext, type ReactNode } from 'react';

interface SheetControls {
	footer: ReactNode;
	setFooterHeight: (height: number) => void;
	/** Keeps the content at `offsetY` in view while the keyboard shortens the sheet. */
	revealField: (offsetY: number) => void;
}

/** Undefined outside a sheet. */
export const SheetContext = createContext<SheetControls | undefined>(undefined);
