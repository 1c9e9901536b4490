import { screen } from '@testing-library/react-native';
import { GARDEN_SAMPLE } from '../../../dev/samples/gardenSample';
import { loadSample } from '../../../dev/samples/loadSample';
import { fillField, pressButton } from '../../helpers/actions/userActions';
import { insertProject } from '../../helpers/openStores';
import { renderApp } from '../../helpers/renderApp';
import { insertWindrows } from '../../helpers/tasks';

async function seedProjects(stores) {
  await insertWindrows(stores, 11);
  await insertProject(stores, { name: 'Café bay', note: 'Horse manure (wet)' });
}

async function renderSearch(query: string, seedData = seedProjects) {
  await renderApp({ seedData });
  await pressButton('Search batches');
  await fillField('Search', query);
}

function listCardNames() {
  return screen
    .queryAllByText(/^(Windrow|Café)/)
    .map(({ props }) => props.children);
}

describe('project search', () => {
  it('is not offered for a list that fits on the screen', async () => {
    await renderApp({ seedData: (stores) => insertWindrows(stores, 4) });
    expect(screen.queryByLabelText('Search batches')).toBeNull();
  });

  it.each([
    [
      'names in natural order',
      'row 1',
      ['Windrow 1', 'Windrow 10', 'Windrow 11'],
    ],
    ['without case or diacritics', 'CAFE', ['Café bay']],
    ['words from the name and the note', 'manure bay', ['Café bay']],
    ['punctuation literally', '(wet', ['Café bay']],
  ])('matches %s', async (_description, query, expectedNames) => {
    await renderSearch(query);
    expect(listCardNames()).toEqual(expectedNames);
  });

  it('explains an empty result', async () => {
    await renderSearch('seaweed');
    expect(screen.getByText('No batch matches')).toBeOnTheScreen();
  });

  it('links to a match under another filter', async () => {
    await renderSearch('stable', (stores) => loadSample(stores, GARDEN_SAMPLE));
    await pressButton('Show Finished');
    expect(screen.getByText('Stable mix')).toBeOnTheScreen();
  });

  it('restores the list when it is closed', async () => {
    await renderSearch('manure');
    await pressButton('Close search');
    expect(screen.getByRole('radio', { name: 'Active 12' })).toBeChecked();
  });
});
