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

it('keeps the letters of an accented title', async () => {
  const { stores, services } = await openStores();
  await stores.sharing.shareViewAsImage(VIEW, 'Été mix');
  expect(services.sharer.sharedFiles[0].name).toBe('tilth-ete-mix.png');
});

it('keeps a shared image until the next launch', async () => {
  const { stores, services } = await openStores();
  await stores.sharing.shareViewAsImage(VIEW, 'North bay');
  expect(services.fileStore.listFilePaths()).toHaveLength(1);

  await restartApp(services);
  expect(services.fileStore.listFilePaths()).toEqual([]);
});
