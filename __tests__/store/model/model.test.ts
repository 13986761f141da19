import { difference } from 'es-toolkit/array';
import fc from 'fast-check';

import { expectInvariants, getActiveIds } from '@/__tests__/store/model/invariants';
import {
	createStepContext,
	type RunStep,
	type StepValues,
	stepValuesArbitrary,
} from '@/__tests__/store/model/stepContext';
import { DEFAULT_STEP_WEIGHT, STEP_WEIGHTS, STEPS } from '@/__tests__/store/model/steps';
import { createTestStore, flushPromises, type TestStore } from '@/__tests__/support/testStore';
import type { RecordChange } from '@/domain/records/undo';

// For a long run: MODEL_STEP_COUNT=100000 MODEL_SEED=2 npx jest model.test
const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
// Shrinking a failing run takes minutes, so it needs MODEL_SHRINK=1.
const SHOULD_SHRINK = process.env.MODEL_SHRINK === '1';
const STEPS_PER_RUN = 100;
const TIMEOUT_MS = STEP_COUNT * (SHOULD_SHRINK ? 1000 : 120);

const EXPECTED_REJECTION =
	/^(Validation|Conflict|FreeLimit|ProRequired|NoCandidate)Error|simulated storage write failure/;

/** These publish their derived fields even if the write fails. The next save stores them. */
const REFRESH_STEP_NAMES = ['changeDay', 'changeTier'];

interface Step {
	definition: { name: string; runStep: RunStep };
	values: StepValues;
	isWriteFailing: boolean;
}

const stepArbitrary = fc.record<Step>({
	definition: fc.oneof(
		...Object.entries(STEPS).map(([name, runStep]) => ({
			arbitrary: fc.constant({ name, runStep, [fc.toStringMethod]: () => name }),
			weight: STEP_WEIGHTS[name] ?? DEFAULT_STEP_WEIGHT,
		})),
	),
	values: stepValuesArbitrary,
	isWriteFailing: fc.nat(19).map((value) => value === 19),
});

/** Resolves to false when the step is rejected. Appends its change to `changes`. */
async function runCheckedStep(
	store: TestStore,
	changes: RecordChange[],
	step: Step,
): Promise<boolean> {
	const { services, getRecords, getState } = store;
	const before = getRecords();
	services.setNow(new Date(services.getNow().getTime() + 1000));
	if (step.isWriteFailing && !REFRESH_STEP_NAMES.includes(step.definition.name)) {
		services.storage.failNextWrite();
	}

	let isAccepted = true;
	try {
		await step.definition.runStep(createStepContext(store, changes, step.values));
	} catch (error) {
		if (!EXPECTED_REJECTION.test(String(error))) throw error;
		expect(getRecords()).toBe(before);
		isAccepted = false;
	}
	await flushPromises();
	services.storage.restartProcess();

	const after = getRecords();
	if (after !== before) changes.push({ before, after });
	if (!getState().context.isPro && step.definition.name !== 'restoreRecords') {
		expect(getActiveIds(after).length).toBeLessThanOrEqual(
			Math.max(3, getActiveIds(before).length),
		);
	}
	await expectInvariants(store);
	return isAccepted;
}

/** Runs `steps` on a new store, and resolves to the names of those that it accepted. */
async function runCheckedSteps(steps: readonly Step[]): Promise<Set<string>> {
	const store = await createTestStore({ settings: { notificationsOn: true } });
	const changes: RecordChange[] = [];
	const acceptedNames = new Set<string>();
	for (const step of steps) {
		if (await runCheckedStep(store, changes, step)) acceptedNames.add(step.definition.name);
	}
	return acceptedNames;
}

describe('the store under random actions, day changes and tier changes', () => {
	it(
		'should hold every invariant after each step',
		async () => {
			const acceptedNames: string[] = [];
			// The size `max` makes runs STEPS_PER_RUN long on average, and a failing one can still shrink.
			const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 2 * STEPS_PER_RUN, size: 'max' });
			const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
				acceptedNames.push(...(await runCheckedSteps(steps)));
			});

			await fc.assert(property, {
				seed: SEED,
				numRuns: Math.ceil(STEP_COUNT / STEPS_PER_RUN),
				unbiased: true,
				endOnFailure: !SHOULD_SHRINK,
				// Jest's timeout does not stop the remaining runs, which would keep the process alive.
				interruptAfterTimeLimit: TIMEOUT_MS,
				markInterruptAsFailure: true,
			});
			expect(difference(Object.keys(STEPS), acceptedNames)).toEqual([]);
		},
		TIMEOUT_MS,
	);
});
