import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { METRIC_FORMAT } from '../../dev/fakes/createFakeServices';
import { buildInsert } from '../../src/storage/RecordWriter';
import {
  advanceDays,
  pressButton,
  selectMenuItem,
  selectOption,
  submitReading,
  typeOnKeypad,
} from '../helpers/actions/userActions';
import { createReading, getDayTime } from '../helpers/domain/assessment';
import { createDailyLog, createRecipe } from '../helpers/domain/processRecord';
import { insertProject } from '../helpers/openStores';
import { renderApp, renderProjectDetail } from '../helpers/renderApp';

const WINDROW_LOG = createDailyLog(
  [40, ...Array(10).fill(60), null, [52, 60, 65], ...Array(6).fill(62)],
  [0, 3, 6, 9, 12, 15],
);

async function renderProcessRecord(entries = WINDROW_LOG, fields = {}) {
  const project = {
    name: 'Windrow 7',
    startedAt: '2027-03-01',
    recipe: createRecipe(30),
    ...fields,
  };
  const app = await renderApp({
    seedData: async (stores) => {
      const projectId = await insertProject(stores, project);
      await stores.writer.saveEdits(
        entries.map(({ kind, ...body }) => buildInsert(kind, body, projectId)),
      );
    },
  });
  await pressButton(project.name);
  await selectMenuItem('Process record');
  return app;
}

/** The fake renderer writes the document's HTML to the shared file. */
async function shareHtml({ services }) {
  await pressButton('Share as PDF');
  return new TextDecoder().decode(services.sharer.sharedFiles[0].bytes);
}

describe('screen', () => {
  it.each([
    ['hot', 1],
    ['tumbler', 1],
    ['vermi', 0],
    ['bokashi', 0],
    ['cold', 0],
    ['johnsonSu', 0],
  ])('a %s project has %d menu items for it', async (method, expectedCount) => {
    await renderProjectDetail({ method });
    await pressButton('More actions');
    expect(screen.queryAllByText('Process record')).toHaveLength(expectedCount);
  });

  it('shows the findings before the calendar', async () => {
    await renderProcessRecord();
    const [firstText] = screen.getAllByText(/^(Gaps ·|March( 2027)?$)/);
    expect(firstText).toHaveTextContent(/^Gaps/);
  });

  it('shows the figures of the log against the rule', async () => {
    await renderProcessRecord();
    for (const text of [
      'Qualifying days · 16',
      'Longest run · 10 days',
      '2 March to 11 March: 216 hours from first reading to last, with 3 turns.',
      'Turns · 5',
      'Reaches 5',
      'No temperature: 12 March.',
      'Starting C:N · 30:1',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('names the status of each day in words', async () => {
    await renderProcessRecord();
    for (const label of [
      '11 March, In range',
      '12 March, No temperature',
      '13 March, Below range, 1 turn',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('shows the later months of a long log on request', async () => {
    await renderProcessRecord(
      [-60, 60].map((day) => createReading(day, { tempC: 60 })),
      { startedAt: '2026-12-31' },
    );
    expect(screen.queryByText('April 2027')).toBeNull();
    await pressButton('Show later months');
    expect(screen.getByText('April 2027')).toBeOnTheScreen();
  });

  it('recomputes the counts when another rule is selected', async () => {
    await renderProcessRecord();
    await selectOption('EPA');
    expect(await screen.findByText('1 short of 5')).toBeOnTheScreen();
  });

  it('persists the rule across a restart', async () => {
    const { services } = await renderProcessRecord();
    await selectOption('FDA');
    await selectOption('Static');
    await screen.unmountAsync();

    await renderApp({ services: { storage: services.storage } });
    await pressButton('Windrow 7');
    await selectMenuItem('Process record');

    expect(screen.getByText(/^21 CFR.*3 days in a row/)).toBeOnTheScreen();
  });

  it('counts 131 °F and 170 °F typed on the keypad as in range', async () => {
    const { services } = await renderProjectDetail(
      {},
      { getLocaleFormat: () => ({ ...METRIC_FORMAT, temperatureUnit: 'F' }) },
    );
    await submitReading({ temperature: '131' });
    await advanceDays(services, 1);
    await submitReading({ temperature: '170' });
    await selectMenuItem('Process record');

    expect(screen.getByLabelText('15 May, In range')).toBeOnTheScreen();
    expect(screen.getByLabelText('16 May, In range')).toBeOnTheScreen();
  });

  it('leads from an empty record to the first reading', async () => {
    await renderProcessRecord([]);
    await pressButton('Log Reading');
    await typeOnKeypad('60');
    await pressButton('Save');
    expect(await screen.findByLabelText('15 May, In range')).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  it('is shared under the name of the project and the date', async () => {
    const { services } = await renderProcessRecord();
    await pressButton('Share as PDF');
    expect(services.sharer.sharedFiles).toMatchObject([
      {
        name: 'tilth-process-record-windrow-7-2027-05-15.pdf',
        mimeType: 'application/pdf',
      },
    ]);
  });

  it.each([
    ['the curve', /<path class="curve" d="M[\d.]+,[\d.]+C/],
    ['the recipe', /Stable mix.*Horse manure.*500 kg/s],
    ['probe points', /52°C · 60°C · 65°C.*Below range/],
    ['the signature lines', /Farm name.*Operator.*Reviewer/s],
  ])('contains %s', async (_name, expected) => {
    expect(await shareHtml(await renderProcessRecord())).toMatch(expected);
  });

  it('lists entries other than readings and turns', async () => {
    const harvest = {
      kind: 'partialHarvest',
      harvestedAt: getDayTime(30),
      yieldAmount: 20,
      yieldUnit: 'kg',
    };
    const app = await renderProcessRecord([...WINDROW_LOG, harvest]);
    expect(await shareHtml(app)).toContain('Harvested 20 kg');
  });

  it.each([
    ['reaches', WINDROW_LOG],
    ['misses', createDailyLog([40])],
  ])('gives no verdict on a log that %s the rule', async (_name, entries) => {
    const html = await shareHtml(await renderProcessRecord(entries));
    expect(html).not.toMatch(/certified|not organic|compliant|passed|failed/i);
  });

  it('escapes every name and note', async () => {
    const text = '<i>堆肥 खाद 🌱';
    const recipe = { ...createRecipe(30), name: text };
    recipe.items[0].name = text;
    const app = await renderProcessRecord(
      [createReading(0, { tempC: 60, note: text })],
      { name: text, note: text, recipe },
    );

    const html = await shareHtml(app);

    expect(html).toContain('&lt;i&gt;堆肥 खाद 🌱');
    expect(html).not.toContain('<i>');
  });

  it('reports a truncated log on the screen and in the PDF', async () => {
    const app = await renderProcessRecord(
      range(3001).map((index) =>
        createReading(0, { takenAt: getDayTime(0) + index, tempC: 60 }),
      ),
    );
    const notice = /This log has 3,001 entries, and the PDF lists up to 3,000/;
    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(await shareHtml(app)).toMatch(notice);
  });

  it('reports a failed conversion', async () => {
    const { services } = await renderProcessRecord();
    services.pdfRenderer.error = new Error('PDF_WRITE_FAILED');
    await pressButton('Share as PDF');
    expect(await screen.findByText(/couldn’t make the PDF/)).toBeOnTheScreen();
  });
});

describe('the PDF of a log without times', () => {
  const entries = range(3).map((day) =>
    createReading(day, { tempC: 60, takenAt: getDayTime(day, 0) }),
  );

  it('prints no clock time', async () => {
    const html = await shareHtml(await renderProcessRecord(entries));
    expect(html).not.toMatch(/\b0?0:00/);
  });

  it('states that the elapsed time is unknown', async () => {
    const html = await shareHtml(await renderProcessRecord(entries));
    expect(html).toContain('The hours are unknown');
  });
});
