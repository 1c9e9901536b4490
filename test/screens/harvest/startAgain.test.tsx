import { act } from '@testing-library/react-native';
import { pressButton } from '../../helpers/actions/userActions';
import { saveHarvest } from '../../helpers/harvest';
import { getDateDaysAgo, TODAY } from '../../helpers/openStores';
import { renderProjectDetail } from '../../helpers/renderApp';

const SETTINGS = {
  method: 'tumbler',
  isOutdoor: true,
  lat: 51.45,
  lon: -2.59,
  volumeL: 160,
  turnIntervalDays: 4,
  readingIntervalDays: 7,
  recipe: { recipeId: 'recipe-1', name: 'Autumn mix', items: [] },
};

it('starts a project today with the settings and recipe of a finished one', async () => {
  const { stores, projectId } = await renderProjectDetail({
    ...SETTINGS,
    startedAt: getDateDaysAgo(60),
  });
  await act(() => saveHarvest(stores, projectId));
  await pressButton(/^Start again/);
  await pressButton('Save');

  const created = stores.projects.assessments.find(
    ({ project }) => project.id !== projectId,
  );
  expect(created.project).toMatchObject({
    ...SETTINGS,
    phase: 'active',
    startedAt: TODAY,
  });
});
