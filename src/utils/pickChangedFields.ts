/**
 * Returns the fields of `edited` that differ from `initial`. Saving only these
 * keeps the changes that a sync made to other fields while a form was open.
 */
export function pickChangedFields<Fields extends object>(
  edited: Fields,
  initial: Partial<NoInfer<Fields>>,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name of Object.keys(edited) as (keyof Fields)[]) {
    if (JSON.stringify(edited[name]) !== JSON.stringify(initial[name])) {
      changedFields[name] = edited[name];
    }
  }
  return changedFields;
}
