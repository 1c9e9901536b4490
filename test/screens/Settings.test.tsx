import { screen } from '@testing-library/react-native';
import { darkPalette } from '../../src/theme/palettes';
import { pressButton, selectOption } from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';
import { openStoredProject } from '../helpers/storedProject';

describe('SettingsScreen', () => {
  beforeEach(async () => {
    const { storage } = await openStoredProject(1);
    await renderApp({ services: { storage } });
    await pressButton('Settings');
  });

  it('applies the temperature unit to the project list', async () => {
    await selectOption('°F');
    await pressButton('Back');
    expect(screen.getByText('140°')).toBeOnTheScreen();
  });

  it('applies the temperature unit to the help text', async () => {
    await selectOption('°F');
    await pressButton('Composting help');
    expect(screen.getByText(/Aim for 131–149°F/)).toBeOnTheScreen();
  });

  it('applies the dark appearance', async () => {
    await selectOption('Dark');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: darkPalette.bodyText,
    });
  });

  it('applies the text size', async () => {
    await selectOption('Largest');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      fontSize: 27,
    });
  });

  it('opens the privacy page', async () => {
    await pressButton('Privacy');
    expect(screen.getByText('If you turn on sync')).toBeOnTheScreen();
  });
});
