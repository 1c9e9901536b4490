import { screen } from '@testing-library/react-native';
import { openCompare, toggleProjects } from '../helpers/actions/harvestActions';
import { saveHarvest } from '../helpers/harvest';
import { insertProject } from '../helpers/openStores';
import { renderApp } from '../helpers/renderApp';

const HOT_PROJECT_NAMES = ['Bay 1', 'Bay 2', 'Bay 3', 'Bay 4', 'Bay 5'];

describe('Compare with five finished hot projects and a tumbler', () => {
  beforeEach(async () => {
    await renderApp({
      async seedData(stores) {
        for (const name of HOT_PROJECT_NAMES) {
          await saveHarvest(stores, await insertProject(stores, { name }));
        }
        await insertProject(stores, { name: 'Drum', method: 'tumbler' });
      },
    });
    await openCompare();
  });

  it('refuses the fifth selection with a message', async () => {
    await toggleProjects(...HOT_PROJECT_NAMES);

    expect(screen.getByRole('checkbox', { name: 'Bay 5' })).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 4 batches/);
  });

  it('accepts the fifth project after another is deselected', async () => {
    await toggleProjects(...HOT_PROJECT_NAMES, 'Bay 1', 'Bay 5');

    expect(screen.getByRole('checkbox', { name: 'Bay 5' })).toBeChecked();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not offer the tumbler', () => {
    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
    expect(screen.queryByText('Drum')).toBeNull();
  });
});
