import type { Format1Event, Format1Promise } from '@/domain/records/migrations/format1';

/** The records of the event's invoice, in the order in which they were stored. */
interface InvoiceHistory {
	events: readonly Format1Event[];
	promises: readonly Format1Promise[];
}

/** The fields of a format 2 event that depend on its kind. */
type EventFields = { kind: string } & Record<string, unknown>;

// The fixed parts of the summaries that format 1 wrote.
const NOTE_SEPARATOR = ' · ';
const INCLUDED_PREFIX = 'Included in the message for ';
const RESUMED_SUMMARY = 'Follow-ups resumed';
const KEPT_SUMMARY = 'Promise kept';

const STAGES_BY_STEP = { 0: 'pre_due', 1: 'friendly', 2: 'firm', 3: 'firm', 4: 'final' };

function getEarlierEvents(event: Format1Event, { events }: InvoiceHistory): Format1Event[] {
	return events.slice(0, events.indexOf(event));
}

/** Keeps the sentence, and separates the user's note from it. */
function getUntypedFields({ summary }: Format1Event): EventFields {
	const [description, ...noteParts] = summary.split(NOTE_SEPARATOR);
	return { kind: 'untyped', description, summary: noteParts.join(NOTE_SEPARATOR) };
}

function getReminderFields(event: Format1Event, history: InvoiceHistory): EventFields {
	const { step, summary } = event;
	const isIncluded = summary.startsWith(INCLUDED_PREFIX);
	return {
		kind: 'reminder_sent',
		stage: event.stage ?? STAGES_BY_STEP[step ?? 1],
		step,
		previousStep:
			event.previousStep ??
			Math.max(0, ...getEarlierEvents(event, history).map((other) => other.step ?? 0)),
		mainInvoiceNumber: isIncluded ? summary.slice(INCLUDED_PREFIX.length) : undefined,
	};
}

/** An edit overwrote the promise, so it has the event's values only if no edit follows the event. */
function getPromiseFields(event: Format1Event, { events, promises }: InvoiceHistory): EventFields {
	const findCreatedPromise = ({ at }: Format1Event): Format1Promise | undefined =>
		promises.findLast(({ createdAt }) => createdAt === at);

	const promise = findCreatedPromise(event);
	const nextEvent = events.slice(events.indexOf(event) + 1).find(({ kind }) => kind === event.kind);
	const isEdited = nextEvent && (findCreatedPromise(nextEvent) ?? promise) === promise;
	if (!promise || isEdited) return getUntypedFields(event);

	const { promisedDate, amountMinor, note = '' } = promise;
	return { kind: event.kind, promisedDate, amountMinor, summary: note };
}

/** An event without `promiseId` belongs to the last promise before it, if that one is broken. */
function getBrokenPromiseFields(event: Format1Event, { promises }: InvoiceHistory): EventFields {
	const { kind, promiseId, at } = event;
	if (promiseId) return { kind, promiseId };

	const promise = promises.findLast(({ createdAt }) => createdAt < at);
	return promise?.state === 'broken' ? { kind, promiseId: promise.id } : getUntypedFields(event);
}

/** Format 1 stored three system events as notes. */
function getNoteFields(event: Format1Event, history: InvoiceHistory): EventFields {
	const { summary, promiseId } = event;
	if (promiseId)
		return { kind: summary === KEPT_SUMMARY ? 'promise_kept' : 'promise_cleared', promiseId };

	const isResumption =
		summary === RESUMED_SUMMARY &&
		getEarlierEvents(event, history).some(({ kind }) => kind === 'paused');
	return isResumption ? { kind: 'resumed' } : { kind: 'note', summary };
}

function getEventFields(event: Format1Event, history: InvoiceHistory): EventFields {
	const { kind, paymentId } = event;
	switch (kind) {
		case 'reminder_sent':
			return getReminderFields(event, history);
		case 'promise_recorded':
			return getPromiseFields(event, history);
		case 'promise_broken':
			return getBrokenPromiseFields(event, history);
		case 'payment_logged':
			return paymentId ? { kind, paymentId } : getUntypedFields(event);
		case 'paused':
			return getUntypedFields(event);
		case 'note':
			return getNoteFields(event, history);
	}
}

export function migrateEvent(event: Format1Event, history: InvoiceHistory): unknown {
	const { id, invoiceId, at } = event;
	return { id, invoiceId, at, summary: '', ...getEventFields(event, history) };
}
