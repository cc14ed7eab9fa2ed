/** The values of the `Special` route's `id` that are not a plan's id. */
export const RUN_ID = 'run';
export const HISTORY_ID = 'history';
