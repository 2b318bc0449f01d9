/**
 * Rethrows `error` unless it comes from the activity chosen in the share sheet. An activity shows
 * its own failure, and may report a cancellation as an error, which `failOnCancel` does not cover.
 */
export function ignoreActivityError(error: unknown): void {
  if (!(error instanceof Error && error.message === 'activityError')) {
    throw error;
  }
}
