import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import {
  pressButton,
  pressControl,
  typeOnKeypad,
} from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';
import { findAssessmentByName, insertWindrows } from '../helpers/tasks';

async function renderToday(projectCount: number) {
  const app = await renderApp({
    seedData: (stores) => insertWindrows(stores, projectCount),
  });
  await pressControl('tab', /^Today/);
  return app;
}

async function startRound() {
  await pressButton('Start a round');
  await pressButton(/^Log \d+ batch/);
}

async function renderRound() {
  const app = await renderToday(3);
  await startRound();
  return app;
}

async function saveTemperature(tempC: number) {
  await typeOnKeypad(String(tempC));
  await pressButton(/^Save and/);
}

async function completeRound(tempsC: number[]) {
  await startRound();
  for (const tempC of tempsC) {
    await saveTemperature(tempC);
  }
}

function getSummary(stores, windrowNumber: number) {
  return findAssessmentByName(stores, `Windrow ${windrowNumber}`).summary;
}

function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

describe('a round', () => {
  it('logs twenty temperatures in 62 taps', async () => {
    await renderToday(20);
    const pressSpy = jest.spyOn(fireEventAsync, 'press');

    await completeRound(range(41, 61));

    expect(pressSpy).toHaveBeenCalledTimes(62);
    expect(
      screen.getByText('Round finished: 20 readings saved'),
    ).toBeOnTheScreen();
  });

  it('visits the projects in natural name order', async () => {
    const { stores } = await renderToday(20);
    const expectedTempsC = range(41, 61);

    await completeRound(expectedTempsC);

    expect(
      range(1, 21).map(
        (windrowNumber) =>
          getSummary(stores, windrowNumber).peakTemperature.value,
      ),
    ).toEqual(expectedTempsC);
  });

  it('includes only the selected projects', async () => {
    await renderToday(3);
    await pressButton('Start a round');
    await pressControl('checkbox', /^Windrow 1/);
    await pressButton('Log 2 batches');
    expect(queryHeading('Windrow 2')).toBeOnTheScreen();
  });

  it('cannot start with no selection', async () => {
    await renderToday(3);
    await pressButton('Start a round');
    await pressButton('Clear');
    expect(
      screen.getByRole('button', { name: 'Choose a batch' }),
    ).toBeDisabled();
  });

  it('shows its progress without a snackbar', async () => {
    await renderRound();
    await saveTemperature(60);
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(screen.queryByRole('status')).toBeNull();
  });

  it('logs a turn only for the step that selected it', async () => {
    const { stores } = await renderRound();
    await pressControl('checkbox', 'Turned it too');
    await saveTemperature(60);
    await saveTemperature(61);
    expect(
      [1, 2].map((number) => getSummary(stores, number).turnCount),
    ).toEqual([1, 0]);
  });

  it('starts each step in the temperature field', async () => {
    const { stores } = await renderRound();
    await pressButton('Next field');
    await typeOnKeypad('50');
    await pressButton('Save and next');
    await saveTemperature(61);
    expect(getSummary(stores, 2).peakTemperature.value).toBe(61);
  });

  it('counts only the steps that were not skipped', async () => {
    const { services } = await renderRound();
    await pressButton('Skip');
    await saveTemperature(60);
    await act(async () => services.clock.advanceTime(1000));
    await pressButton('Skip');
    expect(
      screen.getByText('Round finished: 1 reading saved'),
    ).toBeOnTheScreen();
  });

  it('skips one project on a double tap', async () => {
    await renderRound();
    await pressButton('Skip');
    await pressButton('Skip');
    expect(queryHeading('Windrow 2')).toBeOnTheScreen();
  });

  it('warns of a fire risk as the temperature is typed', async () => {
    await renderRound();
    await typeOnKeypad('84');
    expect(screen.getByText('Fire risk: don’t turn')).toBeOnTheScreen();
  });

  it('repeats the fire risk of a probe point after the save', async () => {
    await renderRound();
    await typeOnKeypad('84');
    await pressButton('Add another probe point');
    await saveTemperature(40);
    expect(
      screen.getByText('Saved. Fire risk: don’t turn Windrow 1'),
    ).toBeOnTheScreen();
  });

  it('lists the turn option before the squeeze test and the note', async () => {
    await renderRound();
    const [firstLabel] = screen.getAllByText(/^(Turned it too|Damp|Note)$/);
    expect(firstLabel).toHaveTextContent('Turned it too');
  });

  it('asks before it skips typed input', async () => {
    await renderRound();
    await typeOnKeypad('60');
    await pressButton('Skip');
    await pressButton('Keep editing');
    expect(screen.getByLabelText(/^Core temperature, 60°C/)).toBeOnTheScreen();
  });

  it('undoes the last step and returns to its project', async () => {
    const { stores } = await renderRound();
    await saveTemperature(60);
    await pressButton(/^Undo/);
    expect(getSummary(stores, 1).readingCount).toBe(0);
    expect(queryHeading('Windrow 1')).toBeOnTheScreen();
  });

  it('stays on a step whose write fails', async () => {
    const { services } = await renderRound();
    services.storage.remainingWriteCount = 0;
    await saveTemperature(60);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(queryHeading('Windrow 1')).toBeOnTheScreen();
  });

  it('clears the input for a project that is deleted meanwhile', async () => {
    const { stores } = await renderRound();
    await typeOnKeypad('60');
    const { project } = findAssessmentByName(stores, 'Windrow 1');
    await act(() => stores.projects.deleteProject(project.id));
    expect(queryHeading('Windrow 2')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Core temperature, empty/)).toBeOnTheScreen();
  });

  it('resumes at the first unlogged project after a restart', async () => {
    const { services } = await renderRound();
    await saveTemperature(60);
    screen.unmount();

    await renderApp({ services: { storage: services.storage } });
    await pressControl('tab', /^Today/);
    await startRound();

    expect(queryHeading('Windrow 2')).toBeOnTheScreen();
  });
});
