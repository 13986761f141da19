import { buildCsv, importCsv, type ImportSetup, planCsv } from '@/__tests__/support/importCsv';
import { createScenario } from '@/__tests__/support/scenario';
import { saveClient } from '@/domain/clients/clients';
import { getBalance } from '@/domain/invoices/balance';
import { getClient } from '@/domain/records/recordIndex';
import type { Client } from '@/types/records';

/** The text of a file, or the arguments of `buildCsv`. */
type ImportFile = string | Record<string, string>[];

function toText(file: ImportFile): string {
	return typeof file === 'string' ? file : buildCsv(...file);
}

/** A scenario that can import files. It starts empty, and its first invoice gets the id `invoice-1`. */
export function createImportScenario(options: Parameters<typeof createScenario>[0] = {}) {
	const scenario = createScenario({ invoices: [], ...options });
	const firstIds = options.invoices ? [] : ['client-1', 'invoice-1'];

	function getSetup(): ImportSetup {
		const context = scenario.getContext();
		const createId = () => firstIds.shift() ?? context.createId();
		return { records: scenario.getRecords(), context: { ...context, createId } };
	}

	return {
		...scenario,
		planFile: async (file: ImportFile) => (await planCsv(toText(file), getSetup())).plan,
		async importFile(file: ImportFile, setup: ImportSetup = {}) {
			const { records } = await importCsv(toText(file), { ...getSetup(), ...setup });
			return scenario.runCommand(() => records, undefined);
		},
		editClient: (fields: Partial<Client>) =>
			scenario.runCommand(saveClient, {
				...getClient(scenario.getRecords(), 'client-1'),
				...fields,
			}),
		getBalance: () => getBalance(scenario.getInvoiceRecords()),
		getPaymentAmounts: () => scenario.getRecords().payments.map(({ amountMinor }) => amountMinor),
		getClientNames: () => scenario.getRecords().clients.map(({ name }) => name),
	};
}

/** Returns a scenario after the import of each of `files`, on 2027-03-02. */
export async function importFiles(...files: ImportFile[]) {
	const scenario = createImportScenario();
	for (const file of files) await scenario.importFile(file);
	return scenario;
}
