import { act, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import {
  pressButton,
  selectMenuItem,
  setSwitch,
} from '../helpers/actions/userActions';
import { setPickedCsv } from '../helpers/domain/csvImport';
import { renderApp, renderProjectDetail } from '../helpers/renderApp';
import { loadLog } from '../helpers/storedProject';

const CLEAN_TEXT = 'Date,Temp °C\n2027-05-03 08:00,55\n2027-05-04 08:00,61';
const EARLY_TEXT = `${CLEAN_TEXT}\n2027-04-28 08:00,20`;
const DENSE_TEXT = [
  'Date,Temp °C',
  ...range(10).map((index) => `2027-05-03 08:0${index},5${index}`),
].join('\n');

async function selectFile() {
  await selectMenuItem('Import readings');
  await pressButton('Choose a file');
}

async function renderImport(csvText: string) {
  const app = await renderProjectDetail({ startedAt: '2027-05-01' });
  setPickedCsv(app.services, csvText);
  await selectFile();
  return app;
}

async function loadTemperatures({ stores, projectId }) {
  const entries = await act(() => loadLog(stores, projectId));
  return entries.map(({ tempC }) => tempC);
}

it('previews the dates without storing anything', async () => {
  const app = await renderImport(CLEAN_TEXT);
  expect(screen.getByText('3 May 2027, 8:00')).toBeOnTheScreen();
  expect(await loadTemperatures(app)).toEqual([]);
});

it('shows the imported readings on the project', async () => {
  await renderImport(CLEAN_TEXT);
  await pressButton('Import 2 readings');
  expect(await screen.findByText(/Peak 61° on day 3/)).toBeOnTheScreen();
});

it('asks for the date order and the unit', async () => {
  const app = await renderImport('Date;Temp\n03/05/2027;140');
  await pressButton('Day first, 3 May 2027');
  await pressButton(/^Fahrenheit/);
  await pressButton('Import 1 reading');
  expect(await loadTemperatures(app)).toEqual([60]);
});

it('lets the user change an answer in the preview', async () => {
  await renderImport('Date,Temp\n2027-05-03,68');
  await pressButton(/^Celsius/);
  await pressButton('Unit, Celsius');
  await pressButton(/^Fahrenheit/);
  expect(screen.getByText('Peak 20°C')).toBeOnTheScreen();
});

it('lets the user change the inferred temperature column', async () => {
  await renderImport('Date,Temp °C,Outside °C\n2027-05-03,18,61');
  await pressButton('Temperature column, Temp °C');
  await pressButton(/^Outside °C/);
  expect(screen.getByText('Peak 61°C')).toBeOnTheScreen();
});

it('lets the user omit a moisture column that makes a row unreadable', async () => {
  const app = await renderImport(
    'Date,Temp °C,Moisture\n2027-05-03,55,good\n2027-05-04,61,damp',
  );
  await pressButton('Moisture column, Moisture');
  await pressButton(/^No moisture/);
  await pressButton('Import 2 readings');
  expect(await loadTemperatures(app)).toEqual([55, 61]);
});

it('starts the curve on the first day of the file', async () => {
  await renderImport(CLEAN_TEXT);
  expect(screen.getByLabelText(/highest 61°C on day 1/)).toBeOnTheScreen();
});

it('draws a log of a few minutes across the whole chart', async () => {
  await renderImport(DENSE_TEXT);
  const chart = screen.getByLabelText(/^Temperature chart. 10 readings/);
  const [curve] = chart.findAll(({ props }) => props.d !== undefined);
  expect(curve.props.d).toMatch(/^M34,.*,310,[\d.]+$/);
});

it('counts the imported turns in the process record', async () => {
  await renderImport('Date,Temp °C,Turned?\n2027-05-03,60,Y');
  await pressButton('Import 1 reading and 1 turn');
  await selectMenuItem('Process record');
  expect(screen.getByText('Turns · 1')).toBeOnTheScreen();
});

it('offers to use the values of a corrected file', async () => {
  const app = await renderImport(CLEAN_TEXT.replace('61', '16'));
  await pressButton('Import 2 readings');
  setPickedCsv(app.services, CLEAN_TEXT);
  await selectFile();
  await pressButton(/^Different values/);
  await pressButton(/^Use the file’s/);
  await pressButton('Import 1 reading');
  expect(await loadTemperatures(app)).toEqual([55, 61]);
});

it('lists a skipped row with its reason', async () => {
  await renderImport(`${CLEAN_TEXT}\n2027-05-05,hot`);
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(
    screen.getByText('The temperature “hot” isn’t a plain number.'),
  ).toBeOnTheScreen();
});

it('omits rows before the start by default', async () => {
  const app = await renderImport(EARLY_TEXT);
  await pressButton('Import 2 readings');
  expect(await loadTemperatures(app)).toEqual([55, 61]);
});

it('offers to move the start to the first row', async () => {
  const { stores, projectId } = await renderImport(EARLY_TEXT);
  await setSwitch('Move the start to 28 April', true);
  await pressButton('Import 3 readings');
  expect(stores.projects.getProject(projectId).startedAt).toBe('2027-04-28');
});

it('offers to keep the hourly minimum and maximum of a dense log', async () => {
  const app = await renderImport(DENSE_TEXT);
  await setSwitch('Keep each hour’s low and high', true);
  await pressButton('Import 2 readings');
  expect(await loadTemperatures(app)).toEqual([50, 59]);
});

it('adds nothing from the same file twice', async () => {
  await renderImport(CLEAN_TEXT);
  await pressButton('Import 2 readings');
  await selectFile();
  expect(screen.getByText('Nothing new in this file')).toBeOnTheScreen();
});

it('adds nothing from a file that was imported hourly', async () => {
  await renderImport(DENSE_TEXT);
  await setSwitch('Keep each hour’s low and high', true);
  await pressButton('Import 2 readings');
  await selectFile();
  expect(screen.getByText('Nothing new in this file')).toBeOnTheScreen();
});

it('imports again after Undo', async () => {
  const app = await renderImport(CLEAN_TEXT);
  await pressButton('Import 2 readings');
  await pressButton('Undo');
  await selectFile();
  await pressButton('Import 2 readings');
  expect(await loadTemperatures(app)).toEqual([55, 61]);
});

it('undoes an import after a restart', async () => {
  const { services, projectId } = await renderImport(CLEAN_TEXT);
  await pressButton('Import 2 readings');
  screen.unmount();

  const { stores } = await renderApp({
    services: { storage: services.storage },
  });
  await pressButton('North bay');
  await selectMenuItem('Import readings');
  await pressButton('Undo the import of log.csv');
  await pressButton('Remove');
  expect(await loadTemperatures({ stores, projectId })).toEqual([]);
});

it('keeps the preview after a failed save, so that it can be retried', async () => {
  const app = await renderImport(CLEAN_TEXT);
  app.services.storage.remainingWriteCount = 0;
  await pressButton('Import 2 readings');
  expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();

  app.services.storage.remainingWriteCount = Infinity;
  await pressButton('Import 2 readings');
  expect(await loadTemperatures(app)).toEqual([55, 61]);
});

it('cannot be left during a save', async () => {
  const { stores } = await renderImport(CLEAN_TEXT);
  jest
    .spyOn(stores.csvImport, 'saveImport')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Import 2 readings');
  await pressButton('Back');
  expect(screen.getByText('Wait for the import to finish.')).toBeOnTheScreen();
});

it('refuses a file above 20 MB', async () => {
  await renderImport('x'.repeat(20_000_001));
  expect(screen.getByText(/larger than the 20 MB limit/)).toBeOnTheScreen();
});

it('stays on the first step if the picker is cancelled', async () => {
  await renderProjectDetail();
  await selectFile();
  expect(screen.getByText('Bring in a CSV file')).toBeOnTheScreen();
});
