import { pressButton, selectOption } from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';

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
