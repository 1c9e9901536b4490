import { act, screen } from '@testing-library/react-native';
import { pressButton, submitProjectForm } from '../helpers/actions/userActions';
import { listFireTimes } from '../helpers/reminders';
import { renderApp } from '../helpers/renderApp';
import { waitForIdle } from '../helpers/syncDevices';

describe.each([
  ['today', ''],
  ['five days ago', '2027-05-10'],
])('a hot project started %s and turned today', (_label, startedAt) => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp());
    await submitProjectForm({ method: 'Hot', startedAt });
    await pressButton('Log Turn');
    await act(waitForIdle);
  });

  it('shows "Turn in 3 days" on its card', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Batches' })).toBeOnTheScreen();
    expect(screen.getByText('Turn in 3 days')).toBeOnTheScreen();
  });

  it('shows "Turn in 3 days" in the widget snapshot', () => {
    expect(services.widgets.snapshot.projects[0].days[0]).toMatchObject({
      date: '2027-05-15',
      countdownText: 'Turn in 3 days',
    });
  });

  it('has a turn reminder in 3 days', () => {
    expect(listFireTimes(services, 'turn')).toEqual(['2027-05-18 09:00']);
  });
});
