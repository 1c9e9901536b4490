import { screen } from '@testing-library/react-native';
import { METRIC_FORMAT } from '../../dev/fakes/createFakeServices';
import { pressButton, typeOnKeypad } from '../helpers/actions/userActions';
import { renderProjectDetail } from '../helpers/renderApp';
import { loadLog } from '../helpers/storedProject';

const PROBE_KEY_LABEL = 'Add another probe point';

/** Leaves the sheet open, with the last of `texts` in the temperature field. */
async function renderTypedPoints(
  [firstText, ...otherTexts]: string[],
  services?,
) {
  const app = await renderProjectDetail({}, services);
  await pressButton('Log Reading');
  await typeOnKeypad(firstText);
  for (const text of otherTexts) {
    await pressButton(PROBE_KEY_LABEL);
    await typeOnKeypad(text);
  }
  return app;
}

async function saveReading({ stores, projectId }) {
  await pressButton('Save');
  const [{ tempC, probeTempsC }] = await loadLog(stores, projectId);
  return { tempC, probeTempsC };
}

describe('probe points', () => {
  it('are stored with their mean', async () => {
    const app = await renderTypedPoints(['58', '61', '67']);
    expect(await saveReading(app)).toEqual({
      tempC: 62,
      probeTempsC: [58, 61, 67],
    });
  });

  it('show their mean while one is typed', async () => {
    await renderTypedPoints(['58', '61']);
    expect(screen.getByText('Average of 2 points: 59.5°C')).toBeOnTheScreen();
  });

  it('are stored as a plain reading if there is only one', async () => {
    const app = await renderTypedPoints(['58', '']);
    expect(await saveReading(app)).toEqual({ tempC: 58 });
  });

  it('are converted from Fahrenheit', async () => {
    const getLocaleFormat = () => ({ ...METRIC_FORMAT, temperatureUnit: 'F' });
    const app = await renderTypedPoints(['131', '149'], { getLocaleFormat });
    expect(await saveReading(app)).toEqual({
      tempC: 60,
      probeTempsC: [55, 65],
    });
  });

  it('are validated when they are added', async () => {
    await renderTypedPoints(['95', '']);
    expect(screen.getByText(/^Enter a temperature from/)).toBeOnTheScreen();
  });

  it('are unchanged by an edit of another field', async () => {
    const app = await renderTypedPoints(['58', '62']);
    await pressButton('Save');
    await pressButton(/^60°C/);
    await pressButton('Next field');
    await typeOnKeypad('50');
    expect(await saveReading(app)).toEqual({
      tempC: 60,
      probeTempsC: [58, 62],
    });
  });

  it('can be removed from a stored reading', async () => {
    const app = await renderTypedPoints(['58', '62']);
    await pressButton('Save');
    await pressButton(/^60°C/);
    await pressButton('Remove probe point 1, 58°C');
    expect(await saveReading(app)).toEqual({ tempC: 62 });
  });

  it('are not offered for a vermi project', async () => {
    await renderProjectDetail({ method: 'vermi' });
    await pressButton('Log Reading');
    expect(screen.queryByLabelText(PROBE_KEY_LABEL)).toBeNull();
  });
});
