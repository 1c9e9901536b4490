import { act, screen } from '@testing-library/react-native';
import { createNetworkError } from '../../dev/fakes/sync/serverErrors';
import { startSession } from '../helpers/actions/accountActions';
import { pressButton } from '../helpers/actions/userActions';
import {
  insertPhoto,
  insertRemotePhoto,
  writeSyncedRecord,
} from '../helpers/files';
import { insertProject } from '../helpers/openStores';
import { renderApp } from '../helpers/renderApp';
import { waitForIdle } from '../helpers/syncDevices';

async function renderExport(seedLog = insertPhoto) {
  const app = await renderApp({
    seedData: async (stores) => seedLog(stores, await insertProject(stores)),
  });
  await pressButton('Settings');
  await pressButton('Export');
  return app;
}

function renderExportWithPhotoOfSize(byteCount: number) {
  return renderExport((stores, projectId) =>
    writeSyncedRecord(stores, {
      kind: 'photo',
      id: 'large-photo',
      projectId,
      body: { takenAt: 0, fileExtension: 'jpg', byteCount },
    }),
  );
}

/** Makes the archiver stay at half of its work until it is aborted. */
function suspendArchiver({ zipArchiver }) {
  zipArchiver.zipDirectory = (
    _directory,
    _targetPath,
    { signal, onProgress },
  ) =>
    new Promise((_resolve, reject) => {
      onProgress(0.5);
      signal.addEventListener('abort', reject);
    });
}

it('warns before building an export above 200 MB', async () => {
  await renderExportWithPhotoOfSize(201_000_000);
  expect(screen.getByText(/larger than 200 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export anyway' })).toBeEnabled();
});

it('does not warn below 200 MB', async () => {
  await renderExportWithPhotoOfSize(199_000_000);
  expect(screen.queryByText(/larger than 200 MB/)).toBeNull();
});

it('shows the progress of a build', async () => {
  suspendArchiver((await renderExport()).services);
  await pressButton('Export everything');
  expect(await screen.findByText('75%')).toBeOnTheScreen();
});

it.each(['Cancel', 'Back'])(
  'removes the staged files on %s',
  async (buttonName) => {
    const { services } = await renderExport();
    suspendArchiver(services);
    await pressButton('Export everything');
    await screen.findByText('75%');
    await pressButton(buttonName);
    await act(waitForIdle);
    expect(services.fileStore.listFilePaths('/cache')).toEqual([]);
  },
);

it('states how much space is missing', async () => {
  const { services } = await renderExportWithPhotoOfSize(50_000_000);
  services.fileStore.freeByteCount = 60_000_000;
  await pressButton('Export everything');
  expect(await screen.findByText(/Free up about 40 MB/)).toBeOnTheScreen();
});

it('exports on retry after a full disk', async () => {
  const { services } = await renderExport();
  services.fileStore.remainingWriteCount = 3;
  await pressButton('Export everything');
  await screen.findByText(/Check that your phone has free space/);
  services.fileStore.remainingWriteCount = Infinity;
  await pressButton('Try again');
  await screen.findByText('Your export is ready');
  expect(services.sharer.sharedFiles).toHaveLength(1);
});

it('shares the zip again on request', async () => {
  const { services } = await renderExport();
  await pressButton('Export everything');
  await screen.findByText('Your export is ready');
  await pressButton('Save or send');
  const zip = {
    name: 'tilth-export-2027-05-15.zip',
    mimeType: 'application/zip',
  };
  expect(services.sharer.sharedFiles).toMatchObject([zip, zip]);
});

it('keeps the zip for the receiving app when the screen closes', async () => {
  const { services } = await renderExport();
  await pressButton('Export everything');
  await pressButton('Done');
  await act(waitForIdle);
  expect(services.fileStore.listFilePaths('/cache')).toEqual([
    expect.stringMatching(/\.zip$/),
  ]);
});

describe('during an interrupted first download', () => {
  beforeEach(async () => {
    const app = await renderExport();
    app.services.api.errors.pullRecords = createNetworkError();
    await startSession(app);
  });

  it('warns that the download is incomplete', () => {
    expect(screen.getByText(/hasn’t finished downloading/)).toBeOnTheScreen();
  });

  it('limits the overview to the local data', () => {
    expect(screen.getByText('On this phone so far')).toBeOnTheScreen();
  });

  it('describes the result as partial', async () => {
    await pressButton('Export everything');
    expect(
      await screen.findByText('A partial export is ready'),
    ).toBeOnTheScreen();
  });
});

it('reports a failure of the share sheet', async () => {
  const { services } = await renderExport();
  services.sharer.error = new Error('No activity found');
  await pressButton('Export everything');
  expect(
    await screen.findByText(/couldn’t share the export/),
  ).toBeOnTheScreen();
});

it('states how many photos could not be included', async () => {
  await renderExport(insertRemotePhoto);
  await pressButton('Export everything');
  expect(
    await screen.findByText(/^1 photo from another phone/),
  ).toBeOnTheScreen();
});
