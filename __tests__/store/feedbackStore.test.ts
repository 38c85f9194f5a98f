import { DAY_MS } from '../support/clock';
import { createTestApp } from '../support/createTestApp';

it.each([
  [59_000, 1],
  [60_000, 2],
  [-DAY_MS, 2],
])(
  'reports two write errors that are %i ms apart %i times',
  async (offsetMs, expectedCount) => {
    const { reportedErrors, stores } = await createTestApp();
    const { showWriteError } = stores.feedback.getState();
    showWriteError(new Error('Disk full'));

    jest.setSystemTime(Date.now() + offsetMs);
    showWriteError(new Error('Disk full'));

    expect(reportedErrors).toHaveLength(expectedCount);
  },
);
