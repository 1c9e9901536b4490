import { act, screen } from '@testing-library/react-native';
import { MemoryServer } from '../../dev/fakes/sync/MemoryServer';
import * as iconTiles from '../../src/components/display/IconTile';
import { HOUR_MS } from '../../src/domain/calendar';
import {
  advanceDays,
  pressButton,
  pressControl,
  typeOnKeypad,
} from '../helpers/actions/userActions';
import { getDateDaysAgo, insertProject } from '../helpers/openStores';
import { renderApp } from '../helpers/renderApp';
import { loadLog } from '../helpers/storedProject';
import {
  addReadingNow,
  insertWarmVermiProject,
  insertWindrows,
} from '../helpers/tasks';

async function renderToday(seedData?, services?) {
  const app = await renderApp({ seedData, services });
  await pressControl('tab', /^Today/);
  const [projectId] = app.stores.catalog.listIds('project');
  return { ...app, projectId };
}

function insertDueTumbler(stores) {
  return insertProject(stores, {
    name: 'Patio tumbler',
    method: 'tumbler',
    startedAt: getDateDaysAgo(2),
  });
}

async function insertDryProject(stores) {
  await addReadingNow(stores, await insertProject(stores), { moisturePct: 30 });
}

function insertUndrainedBokashi(stores) {
  return insertProject(stores, {
    method: 'bokashi',
    startedAt: getDateDaysAgo(2),
  });
}

async function insertProjectWithSymptom(stores) {
  await stores.logs.addSymptom(await insertProject(stores), 'flies');
}

async function insertTwoDueProjects(stores) {
  await insertDueTumbler(stores);
  await insertWarmVermiProject(stores);
}

describe('TodayScreen', () => {
  it('offers to start a project if there is none', async () => {
    await renderToday();
    await pressButton('Start a batch');
    expect(
      screen.getByRole('heading', { name: 'New batch' }),
    ).toBeOnTheScreen();
  });

  it('shows the upcoming tasks if none is due', async () => {
    await renderToday(insertProject);
    expect(screen.getByText('Nothing to do')).toBeOnTheScreen();
    expect(screen.getByText('North bay · Tuesday')).toBeOnTheScreen();
  });

  it('lists the most urgent task first', async () => {
    await renderToday(insertTwoDueProjects);
    expect(
      screen.getAllByText(/ · /).map(({ props }) => props.children),
    ).toEqual(['Shed worms · 27°C, above range', 'Patio tumbler · Due today']);
  });

  it('counts the due tasks on its tab', async () => {
    await renderApp({ seedData: insertTwoDueProjects });
    expect(
      screen.getByRole('tab', { name: 'Today, 2 to do' }),
    ).toBeOnTheScreen();
  });

  it('makes a task due on its date', async () => {
    const { services } = await renderToday(insertProject);
    await advanceDays(services, 3);
    expect(screen.getByText('1 batch needs you')).toBeOnTheScreen();
  });

  it('lists weather advice', async () => {
    const server = new MemoryServer();
    server.forecast.rainNext24hMm = 15;
    await renderToday(
      (stores) => insertProject(stores, { isOutdoor: true, lat: 51, lon: -2 }),
      { server },
    );
    expect(
      screen.getByText('North bay · 15 mm of rain coming'),
    ).toBeOnTheScreen();
  });

  it('opens the project of a row', async () => {
    await renderToday(insertWarmVermiProject);
    await pressButton(/^Air the bin/);
    expect(
      screen.getByRole('heading', { name: 'Shed worms' }),
    ).toBeOnTheScreen();
  });

  it('offers no round for two projects', async () => {
    await renderToday(insertTwoDueProjects);
    expect(screen.queryByText('Start a round')).toBeNull();
  });

  it('re-renders only the rows of the project that was logged', async () => {
    const renderTile = jest.spyOn(iconTiles, 'MethodTile');
    const { stores, projectId } = await renderToday(insertTwoDueProjects);
    renderTile.mockClear();
    await act(() => addReadingNow(stores, projectId, { tempC: 50 }));
    expect(renderTile.mock.calls.map(([props]) => props.method)).toEqual([
      'tumbler',
    ]);
  });
});

describe('a task button', () => {
  it.each([
    ['Turned', { kind: 'turn' }, insertDueTumbler],
    ['Watered', { careType: 'watered' }, insertDryProject],
    ['Drained', { careType: 'drained' }, insertUndrainedBokashi],
    ['Resolved', { isResolved: true }, insertProjectWithSymptom],
  ])(
    '%s logs %j and completes the task',
    async (label, expectedEntry, seedData) => {
      const { stores, projectId } = await renderToday(seedData);
      await pressButton(new RegExp(`^${label}:`));
      expect((await loadLog(stores, projectId)).at(-1)).toMatchObject(
        expectedEntry,
      );
      expect(screen.getByText('Nothing to do')).toBeOnTheScreen();
    },
  );

  it.each([
    ['Turned', insertDueTumbler],
    ['Watered', insertDryProject],
    ['Done', insertWarmVermiProject],
  ])('%s can be undone', async (label, seedData) => {
    await renderToday(seedData);
    await pressButton(new RegExp(`^${label}:`));
    await pressButton('Undo');
    expect(screen.getByText('1 batch needs you')).toBeOnTheScreen();
  });

  it('opens the sheet for a due reading', async () => {
    await renderToday((stores) =>
      insertProject(stores, { method: 'vermi', startedAt: getDateDaysAgo(4) }),
    );
    await pressButton(/^Log:/);
    await typeOnKeypad('20');
    await pressButton('Save');
    expect(screen.getByText('Nothing to do')).toBeOnTheScreen();
  });

  it('ignores a double tap that reaches the next row', async () => {
    await renderToday((stores) =>
      insertWindrows(stores, 2, {
        method: 'tumbler',
        startedAt: getDateDaysAgo(2),
      }),
    );
    await pressButton(/^Turned:.*Windrow 1/);
    await pressButton(/^Turned:.*Windrow 2/);
    expect(screen.getByText('1 batch needs you')).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the task', async () => {
    const { services } = await renderToday(insertWarmVermiProject);
    services.storage.remainingWriteCount = 0;
    await pressButton(/^Done:/);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByText('1 batch needs you')).toBeOnTheScreen();
  });
});

describe('a dismissed warning', () => {
  it('is hidden', async () => {
    await renderToday(insertWarmVermiProject);
    await pressButton(/^Done:/);
    expect(screen.getByText('Nothing to do')).toBeOnTheScreen();
  });

  it('returns with the next reading that is out of range', async () => {
    const { stores, services, projectId } = await renderToday(
      insertWarmVermiProject,
    );
    await pressButton(/^Done:/);
    await act(async () => services.clock.advanceTime(HOUR_MS));
    await act(() => addReadingNow(stores, projectId, { tempC: 28 }));
    expect(
      screen.getByText('Shed worms · 28°C, above range'),
    ).toBeOnTheScreen();
  });
});
