import {
  formatCsvHeader,
  formatCsvRows,
} from '../../../src/domain/export/readingsCsv';
import { parseReadingsCsv } from '../../../src/domain/import/parseReadingsCsv';

/** The second 01:30 of a clock change, which `localTime` cannot identify. */
const takenAt = Date.parse('2026-11-01T06:30:00.123Z');

function formatExport(projects, decimalSeparator = '.') {
  const rows = projects.map(({ name, values }, index) =>
    formatCsvRows(
      name,
      [
        {
          id: `reading-${index}`,
          projectId: `project-${index}`,
          takenAt,
          ...values,
        },
      ],
      decimalSeparator,
    ),
  );
  return formatCsvHeader(decimalSeparator) + rows.join('');
}

describe.each(['.', ','])(
  'with the decimal separator %j',
  (decimalSeparator) => {
    it.each([
      { tempC: 55.55555555555556, moisturePct: 52.5 },
      { moisturePct: 70, squeezeLevel: 'wet' },
      { tempC: 0.5, probeTempsC: [-1.5, 2.5] },
      { note: 'Très humide, "collant";\nà retourner 🪱' },
      { note: '+2 bags' },
      { note: "'=quoted" },
    ])('an export of %j is read back unchanged', (values) => {
      const text = formatExport(
        [{ name: 'North bay', values }],
        decimalSeparator,
      );
      expect(parseReadingsCsv(text).readings).toEqual([{ takenAt, ...values }]);
    });
  },
);

describe('an export of several projects', () => {
  const text = formatExport([
    { name: '=Bay', values: { tempC: 40 } },
    { name: 'Heap', values: { tempC: 50 } },
    { name: 'Heap', values: { tempC: 60 } },
  ]);

  it('offers each project, even if names are equal', () => {
    const { choices } = parseReadingsCsv(text).question;
    expect(choices.map(({ label }) => label)).toEqual(['=Bay', 'Heap', 'Heap']);
  });

  it('returns only the readings of the selected project', () => {
    const { options } = parseReadingsCsv(text).question.choices[2];
    expect(parseReadingsCsv(text, options).readings).toEqual([
      { takenAt, tempC: 60 },
    ]);
  });
});
