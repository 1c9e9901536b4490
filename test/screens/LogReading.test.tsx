import { act, screen } from '@testing-library/react-native';
import { METRIC_FORMAT } from '../../dev/fakes/createFakeServices';
import {
  fillField,
  pressButton,
  pressControl,
  selectDate,
  selectOption,
  submitReading,
  typeOnKeypad,
} from '../helpers/actions/userActions';
import { getDateDaysAgo, insertProject, TODAY } from '../helpers/openStores';
import { renderApp, renderProjectDetail } from '../helpers/renderApp';
import { loadLog } from '../helpers/storedProject';

describe('a new reading', () => {
  it('takes five taps from the list with a temperature and a squeeze test', async () => {
    const { stores } = await renderApp({ seedData: insertProject });
    await pressButton('Log a reading for North bay');
    await pressButton('6');
    await pressButton('3');
    await selectOption('Damp');
    await pressButton('Save');
    const [projectId] = stores.catalog.listIds('project');
    expect(await loadLog(stores, projectId)).toMatchObject([
      { tempC: 63, moisturePct: 50, squeezeLevel: 'damp' },
    ]);
  });

  it('accepts a negative decimal temperature', async () => {
    await renderProjectDetail();
    await submitReading({ temperature: '-2.5' });
    expect(
      screen.getByRole('button', { name: '−2.5°C, Today 9:41' }),
    ).toBeOnTheScreen();
  });

  it('is stored in Celsius if the locale uses Fahrenheit', async () => {
    const getLocaleFormat = () => ({ ...METRIC_FORMAT, temperatureUnit: 'F' });
    const { stores, projectId } = await renderProjectDetail(
      {},
      { getLocaleFormat },
    );
    await submitReading({ temperature: '131' });
    expect(await loadLog(stores, projectId)).toMatchObject([{ tempC: 55 }]);
  });

  it('may consist of a note alone', async () => {
    await renderProjectDetail();
    await pressButton('Log Reading');
    await pressButton('Note');
    await fillField('Note', 'Smells earthy');
    await pressButton('Save');
    expect(screen.getByText('Today 9:41 · Smells earthy')).toBeOnTheScreen();
  });

  it.each([
    [{}, 'Add a temperature, moisture, note or photo.'],
    [{ temperature: '-21' }, 'Enter a temperature from −20°C to 90°C.'],
    [{ temperature: '140' }, /If you meant 140°F/],
    [{ moisture: '101' }, 'Enter a moisture from 0% to 100%.'],
  ])('shows an inline error for %j', async (values, expected) => {
    await renderProjectDetail();
    await submitReading(values);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    [`${TODAY}T09:42`, 'That time is in the future.'],
    [`${getDateDaysAgo(1)}T23:59`, 'That is before this batch was started.'],
  ])('refuses the time %s', async (time, expected) => {
    await renderProjectDetail();
    await pressButton('Log Reading');
    await typeOnKeypad('60');
    await pressButton(/^Date and time/);
    await selectDate(time);
    await pressButton('Save');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is removed with its turn by Undo', async () => {
    const { stores, projectId } = await renderProjectDetail();
    await pressButton('Log Reading');
    await typeOnKeypad('60');
    await pressControl('checkbox', 'Turned it too');
    await pressButton('Save');
    expect(await loadLog(stores, projectId)).toHaveLength(2);
    await pressButton('Undo');
    expect(await loadLog(stores, projectId)).toEqual([]);
  });
});

describe('a failed save', () => {
  async function submitToFullDisk() {
    const { services } = await renderProjectDetail();
    services.storage.remainingWriteCount = 0;
    await submitReading({ temperature: '60' });
    services.storage.remainingWriteCount = Infinity;
  }

  it('is shown', async () => {
    await submitToFullDisk();
    expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
  });

  it('keeps the typed values for a retry', async () => {
    await submitToFullDisk();
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^60°C/ })).toBeOnTheScreen();
  });
});

describe('a stored reading', () => {
  let app;

  beforeEach(async () => {
    app = await renderProjectDetail();
    await submitReading({ temperature: '60' });
    await pressButton(/^60°C/);
  });

  it('keeps a field that changed while its sheet was open', async () => {
    const { stores, projectId } = app;
    const [reading] = await loadLog(stores, projectId);
    await act(() => stores.logs.updateEntry(reading, { note: 'Synced note' }));
    await typeOnKeypad('58');
    await pressButton('Save');
    expect(await loadLog(stores, projectId)).toMatchObject([
      { tempC: 58, note: 'Synced note' },
    ]);
  });

  it('can be edited', async () => {
    await pressButton('Backspace');
    await typeOnKeypad('4');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^64°C/ })).toBeOnTheScreen();
  });

  it('has its value replaced by the first typed number', async () => {
    await typeOnKeypad('58');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^58°C/ })).toBeOnTheScreen();
  });

  it('opens without the Undo of the previous save', () => {
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('can be deleted', async () => {
    await pressButton('Delete reading');
    await pressButton('Delete');
    expect(screen.getByText('No temperature logged')).toBeOnTheScreen();
  });
});
