import { act, screen } from '@testing-library/react-native';
import {
  openDiagnosis,
  submitCareEvent,
} from '../../helpers/actions/careActions';
import { pressButton, submitReading } from '../../helpers/actions/userActions';
import { renderProjectDetail } from '../../helpers/renderApp';

it('leaves a project pinned after a double tap on Pin', async () => {
  const { stores, services, projectId } = await renderProjectDetail();
  await pressButton('Pin to lock screen');
  await act(async () => services.clock.advanceTime(200));
  await pressButton('Unpin from lock screen');
  expect(stores.projects.getProject(projectId).pinned).toBe(true);
});

it('logs a watering from the card of a dry project', async () => {
  await renderProjectDetail();
  await submitReading({ moisture: '30' });
  await pressButton('Watered');
  expect(
    screen.getByRole('button', { name: /^Watered, Today/ }),
  ).toBeOnTheScreen();
});

it('restores the status when a symptom is deleted', async () => {
  await renderProjectDetail();
  await openDiagnosis('Flies');
  await pressButton('Log this sign');
  await pressButton(/^Flies, Today/);
  await pressButton('Delete entry');
  await pressButton('Delete');
  expect(screen.getByText('OK')).toBeOnTheScreen();
});

it('keeps the care sheet open if the save fails', async () => {
  const { services } = await renderProjectDetail();
  services.storage.remainingWriteCount = 0;
  await submitCareEvent('Added material');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Added material' })).toBeChecked();
});

it('offers a partial harvest from the harvest form of a vermi project', async () => {
  await renderProjectDetail({ method: 'vermi' });
  await pressButton('Harvest');
  await pressButton('Take only some and keep it going');
  expect(
    screen.getByRole('heading', { name: 'Partial harvest' }),
  ).toBeOnTheScreen();
});
