import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../helpers/actions/userActions';
import { insertPhoto, insertRemotePhoto } from '../../helpers/files';
import { saveHarvest } from '../../helpers/harvest';
import { renderProjectDetail } from '../../helpers/renderApp';
import { waitForIdle } from '../../helpers/syncDevices';

async function renderRunSummary(seedLog?) {
  const { stores, projectId } = await renderProjectDetail();
  await act(async () => {
    await seedLog?.(stores, projectId);
    await saveHarvest(stores, projectId);
  });
  await pressButton('Run Summary');
  await act(waitForIdle);
}

function getShareButton() {
  return screen.getByRole('button', { name: 'Share as image' });
}

it('cannot be shared while a photo is downloading', async () => {
  await renderRunSummary((stores, projectId) => {
    stores.photoFiles.setDownloader(() => new Promise(() => undefined));
    return insertRemotePhoto(stores, projectId);
  });

  expect(getShareButton()).toBeDisabled();
});

it('can be shared once its photo has loaded', async () => {
  await renderRunSummary(insertPhoto);
  expect(getShareButton()).toBeDisabled();

  await fireEvent(screen.getByLabelText('Photo'), 'loadEnd');

  expect(getShareButton()).toBeEnabled();
});

it('shows an unavailable photo below the shared card', async () => {
  await renderRunSummary(insertRemotePhoto);

  expect(screen.getByText('Photo timeline')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^View photo/ })).toHaveLength(
    1,
  );
});

it('can be shared if a photo is unavailable', async () => {
  await renderRunSummary(insertRemotePhoto);

  expect(getShareButton()).toBeEnabled();
});

it('names one date for a project that finished on its first day', async () => {
  await renderRunSummary();

  expect(screen.getByText(/^Hot compost · 15\sMay$/)).toBeOnTheScreen();
});
