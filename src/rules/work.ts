/** Yields often, so that a caller can spread the work over frames. */
export type Work<Result> = Generator<void, Result, void>;
