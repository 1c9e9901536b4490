import { act, screen } from '@testing-library/react-native';
import { GARDEN_SAMPLE } from '../../dev/samples/gardenSample';
import { loadSample } from '../../dev/samples/loadSample';
import { pressButton, pressControl } from '../helpers/actions/userActions';
import { saveHarvest } from '../helpers/harvest';
import { insertProject } from '../helpers/openStores';
import { renderApp } from '../helpers/renderApp';

async function renderAnalytics(seedData?) {
  const app = await renderApp({ seedData });
  await pressControl('tab', 'Analytics');
  return app;
}

const loadGarden = (stores) => loadSample(stores, GARDEN_SAMPLE);

it('offers to start a batch if there is none', async () => {
  await renderAnalytics();

  expect(
    screen.getByRole('button', { name: 'Start a batch' }),
  ).toBeOnTheScreen();
});

it('shows no average before the first harvest', async () => {
  await renderAnalytics(insertProject);

  expect(screen.getByLabelText('Avg. days: none')).toBeOnTheScreen();
});

it('states how many harvests are not ranked', async () => {
  await renderAnalytics(async (stores) =>
    saveHarvest(stores, await insertProject(stores)),
  );

  expect(
    screen.getByText('Not ranked: 1 batch with no starting volume.'),
  ).toBeOnTheScreen();
});

it('ranks in pounds per gallon with US units', async () => {
  const { stores } = await renderAnalytics(loadGarden);
  await act(() => stores.preferences.saveSetting('unitSystem', 'us'));

  expect(screen.getByText('Best yield per gallon')).toBeOnTheScreen();
  expect(screen.getByText('3.2')).toBeOnTheScreen();
});

it('opens the Run Summary of a ranked project', async () => {
  await renderAnalytics(loadGarden);
  await pressButton('Stable mix');

  expect(screen.getByLabelText('Yield: 340 kg')).toBeOnTheScreen();
});

it('loads no log', async () => {
  const { stores } = await renderApp({ seedData: loadGarden });
  const loadRecords = jest.spyOn(stores.database.repository, 'loadRecords');
  await pressControl('tab', 'Analytics');

  expect(screen.getByLabelText('Batches: 11')).toBeOnTheScreen();
  expect(loadRecords).not.toHaveBeenCalled();
});
