import { act, fireEventAsync, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp) {
  return pressControl('radio', name);
}

/** Opens the screen's "More actions" menu, and presses the item `name`. */
export async function selectMenuItem(name: string | RegExp) {
  await pressButton('More actions');
  await pressButton(name);
}

export function setSwitch(label: string | RegExp, value: boolean) {
  return fireEventAsync(screen.getByLabelText(label), 'valueChange', value);
}

export async function fillField(label: string, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(
    fields.find((field) => field.type === 'TextInput'),
    text,
  );
}

/** Types on the Log Reading keypad. */
export async function typeOnKeypad(text: string) {
  const keyLabels = { '.': 'Decimal separator', '-': 'Plus or minus' };
  for (const character of text) {
    await fireEventAsync.press(
      screen.getByLabelText(keyLabels[character] ?? character),
    );
  }
}

/** Confirms the open date picker with a local date, or a local date and time. */
export async function selectDate(isoText: string) {
  await fireEventAsync(
    screen.getByTestId('date-picker'),
    'confirm',
    dayjs(isoText).valueOf(),
  );
}

export async function advanceDays({ clock }: FakeServices, dayCount: number) {
  await act(async () =>
    clock.setCurrentTime(
      dayjs(clock.getCurrentTime()).add(dayCount, 'day').valueOf(),
    ),
  );
}

/** Starts at the project list and ends at the new project's detail screen. */
export async function submitProjectForm({
  name = 'North bay',
  method = 'Hot',
  startedAt = '',
} = {}) {
  await pressButton('New batch');
  await fillField('Name', name);
  await selectOption(method);
  if (startedAt) {
    await pressButton('Started');
    await selectDate(startedAt);
  }
  await pressButton('Save');
}

/** Starts and ends at a project's detail screen. */
export async function submitReading({ temperature = '', moisture = '' }) {
  await pressButton('Log Reading');
  await typeOnKeypad(temperature);
  await pressButton('Next field');
  await typeOnKeypad(moisture);
  await pressButton('Save');
}
