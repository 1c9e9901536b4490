import { restartApp } from '../../helpers/files';
import { openStores } from '../../helpers/openStores';

const VIEW = { current: {} };

it('names the image after its title, without path characters', async () => {
  const { stores, services } = await openStores();
  await stores.sharing.shareViewAsImage(VIEW, '../North bay #2');
  expect(services.sharer.sharedFiles).toMatchObject([
    { name: 'tilth-north-bay-2.png', mimeType: 'image/png' },
  ]);
});

it('removes the image if the share sheet is cancelled', async () => {
  const { stores, services } = await openStores();
  services.sharer.result = 'cancelled';
  await stores.sharing.shareViewAsImage(VIEW, 'North bay');
  expect(services.fileStore.listFilePaths()).toEqual([]);
});

it('keeps a shared image until the next launch', async () => {
  const { stores, services } = await openStores();
  await stores.sharing.shareViewAsImage(VIEW, 'North bay');
  expect(services.fileStore.listFilePaths()).toHaveLength(1);

  await restartApp(services);
  expect(services.fileStore.listFilePaths()).toEqual([]);
});
