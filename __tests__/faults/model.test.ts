import { z } from 'zod';
import { findCommandOutcomeViolations } from './invariants/commandOutcomes';
import { findConvergenceViolations } from './invariants/convergence';
import { findDisplayContentViolations } from './invariants/displayContent';
import { findLinkIsolationViolations } from './invariants/linkIsolation';
import { findResourceLeakViolations } from './invariants/resourceLeaks';
import { findShownStatusViolations } from './invariants/shownStatus';
import { checkSequences } from './support/checkSequences';

const { FAULT_SEED, FAULT_SEQUENCE_COUNT } = z
  .object({
    FAULT_SEED: z.coerce.number().int().default(1),
    FAULT_SEQUENCE_COUNT: z.coerce.number().int().min(1).default(250),
  })
  .parse(process.env);

const SEQUENCE_TIMEOUT_MS = 1000;
const SHRINKING_TIMEOUT_MS = 600_000;

let report;

beforeAll(
  async () => {
    report = await checkSequences({
      firstSeed: FAULT_SEED,
      sequenceCount: FAULT_SEQUENCE_COUNT,
      invariants: {
        shownStatus: findShownStatusViolations,
        commandOutcomes: findCommandOutcomeViolations,
        linkIsolation: findLinkIsolationViolations,
        displayContent: findDisplayContentViolations,
        convergence: findConvergenceViolations,
        resourceLeaks: findResourceLeakViolations,
      },
    });
  },
  FAULT_SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS + SHRINKING_TIMEOUT_MS,
);

describe('invariants', () => {
  it('shows only states that the controller reported, and never an older one after a newer', () => {
    expect(report.failures.shownStatus).toBeNull();
  });

  it('ends every command in time and, Stop aside, runs it at most once', () => {
    expect(report.failures.commandOutcomes).toBeNull();
  });

  it('runs nothing that was queued before a disconnect after it, or on another vehicle', () => {
    expect(report.failures.linkIsolation).toBeNull();
  });

  it('keeps either the old or the new content on the display, whole', () => {
    expect(report.failures.displayContent).toBeNull();
  });

  it('agrees with the controller within one refresh once the faults stop', () => {
    expect(report.failures.convergence).toBeNull();
  });

  it('lets no timer or subscription outlive its connection', () => {
    expect(report.failures.resourceLeaks).toBeNull();
  });
});

describe('coverage', () => {
  it.each([
    'command ok',
    'command timeout',
    'command BUSY',
    'command CANCELLED',
    'command LINK_LOST',
    'upload ok',
    'upload timeout',
    'upload CANCELLED',
    'upload SUPERSEDED',
    'connecting to disconnected',
    'lost to connected',
    'lost to disconnected',
    'vehicle switch',
    'live to stale',
  ])('includes %s', label => {
    expect(report.countsByLabel[label]).toBeGreaterThan(0);
  });

  it.each(['drop', 'delay', 'duplicate', 'truncate', 'stall', 'disconnect'])(
    'includes %s on every characteristic and at every MTU',
    faultType => {
      expect(Object.keys(report.countsByLabel)).toEqual(
        expect.arrayContaining([
          `${faultType} on request`,
          `${faultType} on upload`,
          `${faultType} on response`,
          `${faultType} at MTU 23`,
          `${faultType} at MTU 185`,
          `${faultType} at MTU 247`,
          `${faultType} at MTU 517`,
        ]),
      );
    },
  );
});
