import fc from 'fast-check';
import { getCoverageLabels } from './coverageLabels';
import { runSequence } from './runSequence';
import { sequenceArbitrary } from './sequenceArbitrary';

/** One seed gives one sequence. fast-check would otherwise bias a first run towards short arrays. */
function getParameters(seed) {
  return { seed, numRuns: 1, unbiased: true };
}

/** Shrinks the sequence of `seed`, and describes the smallest one that still has a violation. */
async function describeFailure(seed, findViolations) {
  const { counterexample } = await fc.check(
    fc.asyncProperty(
      sequenceArbitrary,
      async sequence =>
        findViolations(await runSequence(sequence)).length === 0,
    ),
    getParameters(seed),
  );
  const [sequence] = counterexample;
  const [violation] = findViolations(await runSequence(sequence));
  return [
    violation,
    `Replay: FAULT_SEED=${seed} FAULT_SEQUENCE_COUNT=1 npx jest faults/model -t invariants`,
    `Steps after shrinking, at MTU ${sequence.mtu}, connected to vehicle ${sequence.vehicleIndex}:`,
    ...sequence.steps.map(step => JSON.stringify(step)),
  ].join('\n');
}

/**
 * Runs the sequences of `sequenceCount` consecutive seeds, and checks each trace against every
 * function in `invariants`. Traces are not kept, so memory does not grow with `sequenceCount`.
 * `failures` has the keys of `invariants`, each with its first failure or null.
 */
export async function checkSequences({ firstSeed, sequenceCount, invariants }) {
  const names = Object.keys(invariants);
  const failures = Object.fromEntries(names.map(name => [name, null]));
  const countsByLabel = {};

  for (let seed = firstSeed; seed < firstSeed + sequenceCount; seed += 1) {
    const [sequence] = fc.sample(sequenceArbitrary, getParameters(seed));
    const trace = await runSequence(sequence).catch(cause => {
      throw new Error(`The sequence of seed ${seed} threw`, { cause });
    });
    for (const label of getCoverageLabels(trace, sequence.mtu)) {
      countsByLabel[label] = (countsByLabel[label] ?? 0) + 1;
    }
    for (const name of names) {
      if (failures[name] === null && invariants[name](trace).length > 0) {
        failures[name] = await describeFailure(seed, invariants[name]);
      }
    }
  }
  return { failures, countsByLabel };
}
