import { fillHarvestForm } from './harvestActions';
import { fillField, pressButton, selectOption, setSwitch } from './userActions';

/** Starts at the project list and ends at the new project's detail screen. */
export async function startFillingProject(method: string) {
  await pressButton('New batch');
  await fillField('Name', 'Back step');
  await selectOption(method);
  await setSwitch('Still filling', true);
  await pressButton('Save');
}

export async function openDiagnosis(symptomLabel: string) {
  await pressButton('Something looks or smells wrong?');
  await pressButton(symptomLabel);
}

export async function submitCareEvent(label: string) {
  await pressButton(/^Log care/);
  await selectOption(label);
  await pressButton('Save');
}

export async function submitPartialHarvest(
  amount: string,
  unit = /^By weight/,
) {
  await pressButton(/^Partial harvest/);
  await fillField('Yield', amount);
  await selectOption(unit);
  await pressButton('Save');
}

/** Starts at a project's detail screen and ends at its Run Summary. */
export async function finishProject(amount: string) {
  await fillHarvestForm(amount);
  await pressButton('Finish batch');
  await pressButton('See Run Summary');
}
