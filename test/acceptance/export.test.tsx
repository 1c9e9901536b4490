import { screen } from '@testing-library/react-native';
import {
  pressButton,
  submitProjectForm,
  submitReading,
} from '../helpers/actions/userActions';
import { openExportZip } from '../helpers/export/openExportZip';
import { renderApp } from '../helpers/renderApp';

it('exports a zip that contains both projects and their readings', async () => {
  const { services } = await renderApp();
  await submitProjectForm({ name: 'North bay', method: 'Hot' });
  await submitReading({ temperature: '61', moisture: '50' });
  await pressButton('Back');
  await submitProjectForm({ name: 'Patio drum', method: 'Tumbler' });
  await submitReading({ temperature: '44', moisture: '55' });
  await pressButton('Back');

  await pressButton('Settings');
  await pressButton('Export');
  await pressButton('Export everything');
  await screen.findByText('Your export is ready');

  const { projects, readings } = openExportZip(
    services.sharer.sharedFiles[0].bytes,
  );
  expect(projects).toMatchObject([
    { name: 'North bay', method: 'hot' },
    { name: 'Patio drum', method: 'tumbler' },
  ]);
  expect(readings).toMatchObject([
    { projectId: projects[0].id, tempC: '61', moisturePct: '50' },
    { projectId: projects[1].id, tempC: '44', moisturePct: '55' },
  ]);
});
