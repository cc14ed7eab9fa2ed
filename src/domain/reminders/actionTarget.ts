import * as v from 'valibot';

const ActionTargetSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ recordId: v.string(), dueAt: v.number(), notifiedAt: v.number() }),
);

/** Identifies the occurrence or review that a notification's buttons act on. */
export type ActionTarget = v.InferOutput<typeof ActionTargetSchema>;

export const encodeActionTarget = (target: ActionTarget): string =>
  JSON.stringify(target);

export const decodeActionTarget = (text: string): ActionTarget | null => {
  const result = v.safeParse(ActionTargetSchema, text);
  return result.success ? result.output : null;
};
