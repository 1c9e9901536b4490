import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { FAKE_START_TIME } from '../../../dev/fakes/createFakeServices';
import * as statusBadges from '../../../src/components/indicators/StatusBadge';
import { buildUpsert } from '../../../src/storage/RecordWriter';
import { selectOption } from '../../helpers/actions/userActions';
import { getDateDaysAgo, insertProject } from '../../helpers/openStores';
import { renderApp } from '../../helpers/renderApp';
import { addReadingNow, insertWarmVermiProject } from '../../helpers/tasks';

async function seedProjects(stores) {
  await insertProject(stores, { name: 'Pile on track' });
  await insertProject(stores, {
    name: 'Pile due',
    startedAt: getDateDaysAgo(3),
  });
  const problemId = await insertProject(stores, { name: 'Pile too cool' });
  await stores.logs.addReading(problemId, {
    takenAt: FAKE_START_TIME,
    tempC: 20,
  });
}

describe('ProjectListScreen', () => {
  it('lists the most urgent project first', async () => {
    await renderApp({ seedData: seedProjects });
    const names = screen
      .getAllByText(/^Pile/)
      .map((element) => element.props.children);
    expect(names).toEqual(['Pile too cool', 'Pile due', 'Pile on track']);
  });

  it('counts the projects of each filter', async () => {
    await renderApp({ seedData: seedProjects });
    expect(screen.getByRole('radio', { name: 'Active 3' })).toBeChecked();
  });

  it('explains an empty filter', async () => {
    await renderApp({ seedData: seedProjects });
    await selectOption('Finished 0');
    expect(screen.getByText('No harvests yet')).toBeOnTheScreen();
  });

  it('explains the status of a project without a deadline', async () => {
    await renderApp({ seedData: insertWarmVermiProject });
    expect(screen.getByText('A little warm: feed less')).toBeOnTheScreen();
  });

  it('explains a problem status below a countdown', async () => {
    await renderApp({ seedData: seedProjects });
    expect(screen.getByText(/^Below thermophilic range/)).toBeOnTheScreen();
  });

  it('hides a temperature from the previous phase', async () => {
    await renderApp({
      async seedData(stores) {
        const projectId = await insertProject(stores);
        await addReadingNow(stores, projectId, { tempC: 85 });
        await stores.writer.saveEdits([
          buildUpsert(
            { kind: 'phase', id: projectId, projectId },
            { phase: 'curing', changedAt: FAKE_START_TIME + 1 },
          ),
        ]);
      },
    });
    await selectOption('Curing 1');
    expect(screen.queryByText('85°')).toBeNull();
  });

  it('advances the countdown at midnight', async () => {
    const { services } = await renderApp({ seedData: insertProject });
    await act(async () =>
      services.clock.setCurrentTime(
        dayjs(FAKE_START_TIME).add(1, 'day').startOf('day').valueOf(),
      ),
    );
    expect(screen.getByText('Turn in 2 days')).toBeOnTheScreen();
  });

  it('applies a time zone change on resume', async () => {
    const { services } = await renderApp({ seedData: insertProject });
    setTimeZone('Pacific/Auckland');
    services.clock.advanceTime(1);
    await act(async () => services.lifecycle.emitForeground());
    expect(screen.getByText('Sunday 16 May')).toBeOnTheScreen();
  });

  it('re-renders only the card of the project that was logged', async () => {
    const renderBadge = jest.spyOn(statusBadges, 'ProjectStatusBadge');
    const { stores } = await renderApp({ seedData: seedProjects });
    const [projectId] = stores.catalog.listIds('project');
    renderBadge.mockClear();
    await act(() =>
      stores.logs.addReading(projectId, {
        takenAt: FAKE_START_TIME,
        tempC: 60,
      }),
    );
    expect(
      renderBadge.mock.calls.map(([props]) => props.assessment.project.id),
    ).toEqual([projectId]);
  });
});
