import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
} from './userActions';

/** Starts and ends at a project's detail screen. */
export async function submitCuringForm(plannedDays = '') {
  await pressButton('Move to Curing');
  await fillField('Planned length', plannedDays);
  await pressButton('Start Curing');
}

/** Starts at a project's detail screen, and leaves the form open. */
export async function fillHarvestForm(yieldAmount = '20') {
  await pressButton('Harvest');
  await fillField('Yield', yieldAmount);
  await selectOption(/^4 stars/);
}

export async function openCompare() {
  await pressControl('tab', 'Analytics');
  await pressButton('Compare batches');
}

export async function toggleProjects(...names: string[]) {
  for (const name of names) {
    await pressControl('checkbox', name);
  }
}
