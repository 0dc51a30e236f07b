/** Yields often, so that a caller can spread the work over frames. */
export type Work<Result> = Generator<void, Result, void>;

/** How long to go on before letting the screen draw. */
export const SLICE_MILLISECONDS = 8;
