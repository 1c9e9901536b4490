import { openStoredProject } from '../../helpers/storedProject';

const VERSION_2_FIELDS = [
  'partialHarvestCount',
  'recentTurnTimes',
  'lastCareAt',
  'openSymptoms',
  'partialYields',
];

function downgradeField(name: string, value: unknown) {
  if (name === 'summaryVersion') {
    return 1;
  }
  return VERSION_2_FIELDS.includes(name) ? undefined : value;
}

it('rebuilds a summary that was stored by version 1', async () => {
  const { stores, storage, projectId, restartApp } =
    await openStoredProject(60);
  await stores.logs.addTurn(projectId);
  for (const [key, text] of storage.values) {
    storage.values.set(key, JSON.stringify(JSON.parse(text), downgradeField));
  }

  const restartedStores = await restartApp();

  expect(restartedStores.catalog.getSummary(projectId)).toEqual(
    stores.catalog.getSummary(projectId),
  );
});
