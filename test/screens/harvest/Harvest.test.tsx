import { act, screen } from '@testing-library/react-native';
import { fillHarvestForm } from '../../helpers/actions/harvestActions';
import {
  advanceDays,
  fillField,
  pressButton,
} from '../../helpers/actions/userActions';
import { saveHarvest } from '../../helpers/harvest';
import { getDateDaysAgo } from '../../helpers/openStores';
import { renderProjectDetail } from '../../helpers/renderApp';

it('keeps the form and shows the error if the harvest is not stored', async () => {
  const { services } = await renderProjectDetail();
  await fillHarvestForm('20');
  services.storage.remainingWriteCount = 0;
  await pressButton('Finish batch');

  expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('20')).toBeOnTheScreen();
});

it('celebrates a same-day harvest without a day count', async () => {
  await renderProjectDetail();
  await fillHarvestForm();
  await pressButton('Finish batch');

  expect(
    screen.getByText('North bay is ready for the garden.'),
  ).toBeOnTheScreen();
});

it('labels each photo of the Run Summary with its day', async () => {
  const { stores, projectId } = await renderProjectDetail({
    startedAt: getDateDaysAgo(12),
  });
  await act(async () => {
    const { draft } = await stores.photos.selectPhoto('camera');
    await stores.photos.addPhoto(projectId, draft);
    await saveHarvest(stores, projectId);
  });
  await pressButton('Run Summary');

  expect(screen.getByRole('button', { name: /^View photo/ })).toBeOnTheScreen();
  expect(screen.getByText('Day 12')).toBeOnTheScreen();
});

describe('a finished project without readings', () => {
  let app;

  beforeEach(async () => {
    app = await renderProjectDetail({ startedAt: getDateDaysAgo(40) });
    await act(() => saveHarvest(app.stores, app.projectId));
  });

  it('shows its yield and rating', () => {
    expect(screen.getByText('20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rated 4 out of 5')).toBeOnTheScreen();
  });

  it('offers no logging or phase change', () => {
    expect(
      screen.queryByRole('button', { name: /^(Log |Move to|Harvest$)/ }),
    ).toBeNull();
  });

  it('accepts a harvest note', async () => {
    await pressButton('Add a harvest note');
    await fillField('Note', 'Shred the cardboard');
    await pressButton('Save');

    expect(
      screen.getByLabelText('Harvest note, Shred the cardboard'),
    ).toBeOnTheScreen();
  });

  it('is active again after the harvest is undone', async () => {
    await pressButton(/^Undo harvest, Last chance: Tomorrow 9:41/);
    await pressButton('Undo harvest');

    expect(screen.getByRole('button', { name: 'Log Turn' })).toBeOnTheScreen();
  });

  it('stops offering the undo after its deadline', async () => {
    await advanceDays(app.services, 2);

    expect(screen.queryByText('Undo harvest')).toBeNull();
  });

  it('has phase durations in place of a curve in its Run Summary', async () => {
    await pressButton('Run Summary');

    expect(screen.getByText('Heat and turn · 40 days')).toBeOnTheScreen();
  });

  it('reports a failed image capture', async () => {
    app.services.viewCapturer.error = new Error('Simulated capture failure');
    await pressButton('Run Summary');
    await pressButton('Share as image');

    expect(screen.getByText(/couldn’t make the image/)).toBeOnTheScreen();
  });

  it('replaces an open Run Summary with a notice if the harvest is undone', async () => {
    await pressButton('Run Summary');
    await act(() => app.stores.phases.undoHarvest(app.projectId));

    expect(screen.getByText('This harvest was undone')).toBeOnTheScreen();
  });
});
