import { act, screen } from '@testing-library/react-native';
import { FAKE_START_TIME } from '../../dev/fakes/createFakeServices';
import { createFarmSample } from '../../dev/samples/farmSample';
import { loadSample } from '../../dev/samples/loadSample';
import { openCompare, toggleProjects } from '../helpers/actions/harvestActions';
import {
  fillField,
  pressButton,
  selectMenuItem,
} from '../helpers/actions/userActions';
import { getDateDaysAgo, insertProject } from '../helpers/openStores';
import { renderApp } from '../helpers/renderApp';

async function insertPeakedProject(
  stores,
  name: string,
  peakDay: number,
  tempC: number,
) {
  const projectId = await insertProject(stores, {
    name,
    startedAt: getDateDaysAgo(peakDay),
  });
  await stores.logs.addReading(projectId, { takenAt: FAKE_START_TIME, tempC });
  return projectId;
}

it('explains that one project is too few', async () => {
  await renderApp({ seedData: insertProject });
  await openCompare();

  expect(screen.getByText('It takes two to compare')).toBeOnTheScreen();
});

it('explains that the selected projects have no readings', async () => {
  await renderApp({
    async seedData(stores) {
      await insertProject(stores, { name: 'Bay 1' });
      await insertProject(stores, { name: 'Bay 2' });
    },
  });
  await openCompare();
  await toggleProjects('Bay 1', 'Bay 2');
  await pressButton('Compare 2 batches');

  expect(screen.getByText('No readings to compare')).toBeOnTheScreen();
});

it.each(['ROW 27', '27 wíndrow'])(
  'filters a long list by "%s"',
  async (query) => {
    await renderApp({
      seedData: (stores) => loadSample(stores, createFarmSample(30, 30)),
    });
    await openCompare();
    await fillField('Search', query);

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Windrow 27/);
  },
);

it('preselects the project from which it was opened', async () => {
  await renderApp({
    async seedData(stores) {
      await insertProject(stores, { name: 'Bay 1' });
      await insertProject(stores, { name: 'Bay 2' });
    },
  });
  await pressButton('Bay 2');
  await selectMenuItem('Compare with other batches');

  expect(screen.getByRole('checkbox', { name: 'Bay 2' })).toBeChecked();
});

describe('a comparison of two hot projects', () => {
  let stores;
  let firstProjectId;

  beforeEach(async () => {
    ({ stores } = await renderApp({
      async seedData(appStores) {
        firstProjectId = await insertPeakedProject(appStores, 'Bay 1', 6, 70);
        await insertPeakedProject(appStores, 'Bay 2', 3, 62);
        await insertProject(appStores, { name: 'Drum 1', method: 'tumbler' });
        await insertProject(appStores, { name: 'Drum 2', method: 'tumbler' });
      },
    }));
    await openCompare();
    await toggleProjects('Bay 1', 'Bay 2');
    await pressButton('Compare 2 batches');
  });

  it('overlays both curves', () => {
    expect(
      screen.getByLabelText(/^Temperature chart\. Bay 1: .* Bay 2: /),
    ).toBeOnTheScreen();
  });

  it('marks only the first to peak', () => {
    expect(
      screen.getByLabelText('Bay 1: peak so far 70°C on day 6'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Bay 2: peak so far 62°C on day 3, first to peak'),
    ).toBeOnTheScreen();
  });

  it('starts an empty selection when the method changes', async () => {
    await pressButton('Method, Hot');
    await pressButton('Tumbler');

    expect(
      screen.getAllByRole('checkbox', { name: /^Drum/, checked: false }),
    ).toHaveLength(2);
  });

  it('ends when one of the projects is deleted', async () => {
    await act(() => stores.projects.deleteProject(firstProjectId));

    expect(screen.getByText('It takes two to compare')).toBeOnTheScreen();
  });
});
