import { identity } from 'es-toolkit/function';

import { findProfile } from '@/domain/import/columns/profiles';
import type { ImportTable } from '@/domain/import/columns/table';
import type { ColumnMapping, FieldValues } from '@/domain/import/vocabulary/fields';

/** QuickBooks writes `Client:Project`, and marks an inactive one with `(deleted)`. */
const CLIENT_AND_PROJECT = /^([^:]{3,}):([^\sa-z].*)$/;
const DELETED_MARKER = ' (deleted)';

function splitProject(values: FieldValues): FieldValues {
	const name = values.client?.replaceAll(DELETED_MARKER, '');
	const [, client = name, project] = CLIENT_AND_PROJECT.exec(name ?? '') ?? [];
	return client === values.client
		? values
		: { ...values, client, reference: values.reference ?? project };
}

/**
 * Returns a function that moves a project from the client's name to the reference. A colon can be
 * part of a name, so the file must be a report of transactions or have two projects of one client.
 */
export function createProjectSplitter(
	{ profiles, isOwnExport }: ImportTable,
	columns: ColumnMapping,
): (values: FieldValues) => FieldValues {
	const names = [...new Set(findProfile(profiles, columns.client)?.cells)];
	const clientCount = new Set(names.map((client) => splitProject({ client }).client)).size;
	const hasProjects = columns.type !== undefined || clientCount < names.length;
	return hasProjects && !isOwnExport ? splitProject : identity;
}
