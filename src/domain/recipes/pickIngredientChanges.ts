import { pickChangedFields } from '../../utils/pickChangedFields';
import type { RecordBody } from '../records/recordKinds';

type IngredientBody = RecordBody<'ingredient'>;

/** Like `pickChangedFields`, but the interdependent percentages stay together. */
export function pickIngredientChanges(
  edited: IngredientBody,
  initial: IngredientBody,
): Partial<IngredientBody> {
  const changes = pickChangedFields(edited, initial);
  const { carbonPct, nitrogenPct, moisturePct, enteredBasis } = edited;
  const composition = { carbonPct, nitrogenPct, moisturePct, enteredBasis };
  return Object.keys(composition).some((fieldName) => fieldName in changes)
    ? { ...changes, ...composition }
    : changes;
}
