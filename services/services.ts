import type { ComponentType } from 'react';

import type { Billing } from '@/services/billing';
import type { Notifier } from '@/services/notifier';
import type { EntitlementCache } from '@/types/entitlement';
import type { PdfFile, TextFile } from '@/types/files';
import type { DeviceLocale } from '@/types/locale';
import type { Logger } from '@/types/logger';
import type { KeyValueStorage } from '@/types/storage';
import type { ComputeSha256 } from '@/utils/checksum';

export interface EntitlementStorage {
	/** Resolves to undefined when the cache is absent or unreadable. */
	readEntitlement(): Promise<EntitlementCache | undefined>;
	writeEntitlement(cache: EntitlementCache): Promise<void>;
}

export interface Sharing {
	copyText(text: string): Promise<void>;
	/** Only iOS reports `dismissed`. Neither result proves that a message was sent. */
	shareText(message: { text: string; subject: string }): Promise<'shared' | 'dismissed'>;
	/** Writes `text` as UTF-8 to a cache file and opens the share sheet. */
	shareFile(file: TextFile): Promise<void>;
	/** Renders `html` to a PDF cache file and opens the share sheet. */
	sharePdf(file: PdfFile): Promise<void>;
	/** Removes the cache files of earlier `shareFile` and `sharePdf` calls. Never throws. */
	removeSharedFiles(): void;
}

export interface PickedFile {
	fileName: string;
	bytes: Uint8Array;
}

export interface FilePicker {
	/**
	 * Resolves to undefined when the user cancels. `assertByteCount` runs before the file is read,
	 * and throws to refuse it.
	 */
	pickFile(assertByteCount: (byteCount: number) => void): Promise<PickedFile | undefined>;
}

export interface SmsDraft {
	/** Without it, the composer asks for the recipient. */
	phoneNumber?: string;
	text: string;
}

/** Only iOS reports `cancelled`. `opened` does not mean that anything was sent. */
export type DraftResult = 'opened' | 'cancelled' | 'unavailable';

export interface AppLauncher {
	/** Resolves to false when no installed app handles the URL's scheme. */
	openUrl(url: string): Promise<boolean>;
	/** Opens the system's text composer, and resolves when the user has left it. */
	openSmsDraft(draft: SmsDraft): Promise<DraftResult>;
	openSystemSettings(): Promise<void>;
}

export interface Haptics {
	notifySuccess(): void;
	notifyError(): void;
}

/** The picker is open while it is mounted. It calls `onConfirm` or `onCancel` once. */
export interface DateTimeDialogProps {
	mode: 'date' | 'time';
	title: string;
	value: Date;
	minimumDate?: Date;
	maximumDate?: Date;
	onConfirm: (value: Date) => void;
	onCancel: () => void;
}

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface Services {
	storage: KeyValueStorage;
	entitlementStorage: EntitlementStorage;
	billing: Billing;
	notifier: Notifier;
	sharing: Sharing;
	filePicker: FilePicker;
	appLauncher: AppLauncher;
	haptics: Haptics;
	logger: Logger;
	DateTimeDialog: ComponentType<DateTimeDialogProps>;
	appVersion: string;
	/** For the Privacy Policy. Each is absent until it is set in `app.json`. */
	developerName?: string;
	developerContact?: string;
	getLocale: () => DeviceLocale;
	getNow: () => Date;
	computeSha256: ComputeSha256;
	createId: () => string;
}
