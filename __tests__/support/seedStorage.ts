import { buildContext, buildRecords, type RecordOverrides } from '@/__tests__/support/builders';
import { createChunkedRepository } from '@/db/chunkedRepository';
import type { FakeServices } from '@/dev/services.fake';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';
import { toIsoDate } from '@/utils/calendar';

/** Stores the records with their derived fields recomputed for the current date. */
export async function seedStorage(services: FakeServices, overrides: RecordOverrides) {
	const context = buildContext({
		today: toIsoDate(services.getNow()),
		isPro: (await services.entitlementStorage.readEntitlement())?.isPro ?? false,
		locale: services.getLocale(),
		createId: services.createId,
	});
	const records = reconcileAllInvoices(buildRecords(overrides), context);
	await createChunkedRepository(services.storage, services.logger).commitRecords(records);

	if (records.settings.notificationsOn && services.notifier.getPermission() === 'undetermined') {
		services.notifier.setPermission('granted');
	}
}
