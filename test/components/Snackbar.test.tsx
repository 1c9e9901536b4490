import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';

describe.each([
  ['showConfirmation', 6000],
  ['showError', 15_000],
])('a message from %s', (methodName, timeoutMs) => {
  async function queryMessageAfter(elapsedMs: number) {
    const { stores, services } = await renderApp();
    await act(async () => stores.feedback[methodName]('Message'));
    await act(async () => services.clock.advanceTime(elapsedMs));
    return screen.queryByText('Message');
  }

  it(`is shown for ${timeoutMs} ms`, async () => {
    expect(await queryMessageAfter(timeoutMs - 1)).toBeOnTheScreen();
  });

  it('is dismissed at its timeout', async () => {
    expect(await queryMessageAfter(timeoutMs)).toBeNull();
  });
});
