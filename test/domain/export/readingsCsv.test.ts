import Papa from 'papaparse';
import {
  formatCsvHeader,
  formatCsvRows,
} from '../../../src/domain/export/readingsCsv';

const READING = {
  id: 'reading-1',
  projectId: 'project-1',
  takenAt: Date.parse('2027-05-16T01:30:00Z'),
};

function formatCsv({
  projectName = 'North bay',
  decimalSeparator = '.',
  ...fields
} = {}) {
  return (
    formatCsvHeader(decimalSeparator) +
    formatCsvRows(projectName, [{ ...READING, ...fields }], decimalSeparator)
  );
}

function parseFirstRow(csvText: string, delimiter = ',') {
  return Papa.parse(csvText, { header: true, delimiter }).data[0];
}

it('starts with a byte order mark', () => {
  expect(formatCsv()).toMatch(/^\uFEFFprojectName,/);
});

it('keeps accents, delimiters, quotes and line breaks in one cell', () => {
  const note = 'Très humide, "collant";\nà retourner 🪱';
  expect(parseFirstRow(formatCsv({ note })).note).toBe(note);
});

it.each(['=1+1', '+2 bags', '-5', '@home', '\t=1+1', '=A1\nsecond line'])(
  'keeps the note %j as text',
  (note) => {
    expect(parseFirstRow(formatCsv({ note })).note).toBe(`'${note}`);
  },
);

it('keeps a project name that starts with = as text', () => {
  expect(parseFirstRow(formatCsv({ projectName: '=B2' })).projectName).toBe(
    "'=B2",
  );
});

it('keeps a negative temperature as a number in both units', () => {
  expect(parseFirstRow(formatCsv({ tempC: -5 }))).toMatchObject({
    tempC: '-5',
    tempF: '23',
  });
});

it('distinguishes zero from an absent value', () => {
  expect(parseFirstRow(formatCsv({ tempC: 0 }))).toMatchObject({
    tempC: '0',
    moisturePct: '',
  });
});

it('uses semicolons with a decimal comma', () => {
  expect(
    parseFirstRow(formatCsv({ tempC: -5.5, decimalSeparator: ',' }), ';').tempC,
  ).toBe('-5,5');
});

it('writes the time in the local zone and in UTC', () => {
  expect(parseFirstRow(formatCsv())).toMatchObject({
    localTime: '2027-05-15 21:30:00',
    takenAt: '2027-05-16T01:30:00.000Z',
  });
});
