/** A suite that could not load has no tests to count, so it is one failure itself. */
export const countJest = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
});

export const countPlaywright = ({ stats, errors }) => ({
  passed: stats.expected,
  failed: stats.unexpected + stats.flaky + errors.length,
});

/** A check with no counts is one test. One that failed never counts as zero failures. */
export function tally(succeeded, counts = { passed: Number(succeeded), failed: 0 }) {
  return { passed: counts.passed, failed: Math.max(counts.failed, Number(!succeeded)) };
}
