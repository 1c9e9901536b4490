import { renderApp } from '../helpers/renderApp';
import { pressButton, selectOption } from '../helpers/userActions';

describe("the system views' appearance", () => {
  let lifecycle;

  beforeEach(async () => {
    const { services } = await renderApp({
      seedData: ({ preferences }) =>
        preferences.saveSetting('appearance', 'dark'),
    });
    ({ lifecycle } = services);
  });

  it('is the stored setting at launch', () => {
    expect(lifecycle.appearance).toBe('dark');
  });

  it('follows a change of the setting', async () => {
    await pressButton('Settings');
    await selectOption('Light');

    expect(lifecycle.appearance).toBe('light');
  });
});
