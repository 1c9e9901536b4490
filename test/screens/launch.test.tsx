import { screen } from '@testing-library/react-native';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';
import { pressButton } from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';
import { openStoredProject } from '../helpers/storedProject';

describe('launch', () => {
  it('hides the splash screen once records are loaded', async () => {
    const { services } = await renderApp();
    expect(services.lifecycle.isSplashVisible).toBe(false);
  });

  it('recovers from a read failure through Try again', async () => {
    const { storage } = await openStoredProject(1);
    const readSpy = jest
      .spyOn(storage, 'getMany')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp({ services: { storage } });
    readSpy.mockRestore();
    await pressButton('Try again');
    expect(await screen.findByText('North bay')).toBeOnTheScreen();
  });

  it('refuses a newer storage format', async () => {
    await renderApp({
      services: {
        storage: new MemoryStorage(new Map([['device/formatVersion', '99']])),
      },
    });
    expect(screen.getByText(/newer version of Tilth/)).toBeOnTheScreen();
  });

  it('reports an unreadable value', async () => {
    const { storage, projectId } = await openStoredProject(60);
    storage.values.set(`page/${projectId}/0`, '{');
    await renderApp({ services: { storage } });
    await pressButton('North bay');
    expect(await screen.findByText(/couldn’t be read/)).toBeOnTheScreen();
  });
});
