import { openReconciledProject } from '../../helpers/reminders';

it('logs one turn for two presses on a reminder with a future fireAt', async () => {
  const { stores, services, projectId } = await openReconciledProject();
  const { notifier } = services;
  const notification = notifier.scheduled.find(({ kind }) => kind === 'turn');
  await notifier.emitPress({ notification, action: 'logTurn' });
  await notifier.emitPress({ notification, action: 'logTurn' });

  expect(stores.catalog.getSummary(projectId).turnCount).toBe(1);
});
