import { act, screen } from '@testing-library/react-native';
import { buildDeletion } from '../../src/storage/RecordWriter';
import {
  pressButton,
  submitProjectForm,
  submitReading,
} from '../helpers/actions/userActions';
import { appendRecord, replaceEntries } from '../helpers/export/editExportZip';
import { createExportedProject } from '../helpers/export/restore';
import { renderApp } from '../helpers/renderApp';

async function selectExportFile({ filePicker }, bytes) {
  filePicker.file = bytes && { name: 'tilth-export.zip', bytes };
  await pressButton('Settings');
  await pressButton(/^Restore,/);
  await pressButton('Choose a file');
}

/** Exports one project, runs `editData`, and previews the export on that phone. */
async function previewOnSameDevice(editData?) {
  const exported = await createExportedProject();
  await editData?.(exported.device.stores, exported);
  const { storage, fileStore } = exported.device.services;
  const { services } = await renderApp({ services: { storage, fileStore } });
  await selectExportFile(services, exported.zip);
}

async function previewOnNewDevice(editZip = (zip) => zip) {
  const { zip } = await createExportedProject();
  const app = await renderApp();
  await selectExportFile(app.services, editZip(zip));
  return app;
}

/** Confirms a restore that stops at its photo. Returns a function that resumes it. */
async function startPausedRestore() {
  const { fileStore } = (await previewOnNewDevice()).services;
  let resumeCopy;
  jest.spyOn(fileStore, 'copyFile').mockImplementationOnce(async (...paths) => {
    await new Promise((resolve) => (resumeCopy = resolve));
    await fileStore.copyFile(...paths);
  });
  await pressButton('Restore this export');
  return () => act(async () => resumeCopy());
}

it('transfers a project and its reading to a new device', async () => {
  const sourceDevice = await renderApp();
  await submitProjectForm({ name: 'North bay', method: 'Hot' });
  await submitReading({ temperature: '61', moisture: '50' });
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton(/^Export,/);
  await pressButton('Export everything');
  await screen.findByText('Your export is ready');
  screen.unmount();

  const targetDevice = await renderApp();
  await selectExportFile(
    targetDevice.services,
    sourceDevice.services.sharer.sharedFiles[0].bytes,
  );
  await pressButton('Restore this export');
  await screen.findByText('Your data is back');
  await pressButton('See my batches');

  expect(screen.getByText('North bay')).toBeVisible();
  expect(screen.getByText('61°')).toBeVisible();
});

it('previews the record counts of the export', async () => {
  await previewOnNewDevice();
  for (const label of ['Batch: 1', 'Reading: 1', 'Photo: 1']) {
    expect(await screen.findByLabelText(label)).toBeVisible();
  }
});

it('offers no restore if the device has every record', async () => {
  await previewOnSameDevice();
  await screen.findByText('Nothing to restore');
  expect(
    screen.queryByRole('button', { name: 'Restore this export' }),
  ).toBeNull();
});

it('reports that a deleted project is restored as a copy', async () => {
  await previewOnSameDevice(({ projects }, { projectId }) =>
    projects.deleteProject(projectId),
  );
  expect(
    await screen.findByText('1 deleted batch back as a copy'),
  ).toBeVisible();
});

it('reports that a deleted entry is omitted', async () => {
  await previewOnSameDevice(({ writer }, { photo }) =>
    writer.saveEdits([buildDeletion(photo)]),
  );
  expect(await screen.findByText('1 log entry left out')).toBeVisible();
});

it('warns of records that need a newer app', async () => {
  await previewOnNewDevice((zip) =>
    appendRecord(zip, { kind: 'field', id: 'a', body: {} }),
  );
  expect(await screen.findByText(/can’t show 1 item/)).toBeVisible();
});

it('shows the reason for a refusal', async () => {
  await previewOnNewDevice((zip) =>
    replaceEntries(zip, { 'manifest.json': undefined }),
  );
  expect(await screen.findByText(/isn’t a Tilth export/)).toBeVisible();
});

it('returns to the first step if the picker is cancelled', async () => {
  await previewOnNewDevice(() => undefined);
  expect(
    await screen.findByRole('button', { name: 'Choose a file' }),
  ).toBeVisible();
});

it('removes the extracted files when the preview is closed', async () => {
  const { services } = await previewOnNewDevice();
  await pressButton('Back');
  expect(services.fileStore.listFilePaths()).toEqual([]);
});

it('retries after a full disk without asking for the file again', async () => {
  const { storage } = (await previewOnNewDevice()).services;
  storage.remainingWriteCount = 0;
  await pressButton('Restore this export');
  await screen.findByText('The restore didn’t finish');
  storage.remainingWriteCount = Infinity;
  await pressButton('Try again');
  expect(await screen.findByText('Your data is back')).toBeVisible();
});

it('keeps the progress on screen when Back is pressed', async () => {
  await startPausedRestore();
  await pressButton('Back');
  expect(
    screen.getByRole('progressbar', { name: 'Restore progress' }),
  ).toBeVisible();
});

it('returns to the preview when a restore is cancelled', async () => {
  const resumeRestore = await startPausedRestore();
  await pressButton('Cancel');
  await resumeRestore();
  expect(
    screen.getByRole('button', { name: 'Restore this export' }),
  ).toBeVisible();
});

it('opens from the first-use screen', async () => {
  await renderApp();
  await pressButton('Restore from an export');
  expect(screen.getByText('Bring your batches back')).toBeOnTheScreen();
});
