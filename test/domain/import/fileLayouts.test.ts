import { range } from 'd3-array';
import { parseReadingsCsv } from '../../../src/domain/import/parseReadingsCsv';
import { parseLines, parseLocalTime } from '../../helpers/domain/csvImport';

const HEADER = 'Date,Temp (°C),Moisture,Notes';
const CLEAN_TEXT = `${HEADER}\n2027-05-01 08:30,55.5,50,Turned\n2027-05-02 08:30,61,,\n`;
const CLEAN_READINGS = [
  {
    takenAt: parseLocalTime('2027-05-01T08:30'),
    tempC: 55.5,
    moisturePct: 50,
    note: 'Turned',
  },
  { takenAt: parseLocalTime('2027-05-02T08:30'), tempC: 61 },
];

it.each([
  ['no change', CLEAN_TEXT],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  [
    'semicolons and decimal commas',
    CLEAN_TEXT.replaceAll(',', ';').replace('.', ','),
  ],
  ['a quoted decimal comma', CLEAN_TEXT.replace('55.5', '"55,5"')],
  ['spaces around cells', CLEAN_TEXT.replaceAll(',', ' , ')],
  ['an upper-case header', CLEAN_TEXT.replace(HEADER, HEADER.toUpperCase())],
  [
    'a line break in a column name',
    CLEAN_TEXT.replace('Temp (°C)', '"Temp\n(°C)"'),
  ],
  [
    'a row of units',
    CLEAN_TEXT.replace(HEADER, 'Date,Temp,Moisture,Notes\n,°C,%,'),
  ],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,,\n\n')],
  ['trailing delimiters', CLEAN_TEXT.replaceAll('\n', ',\n')],
  ['a repeated header', CLEAN_TEXT + HEADER],
  [
    'a title that resembles a header',
    `Dates, temperatures and turns\n${CLEAN_TEXT}`,
  ],
  ['an export time above the header', `Exported 10:00 UTC\n${CLEAN_TEXT}`],
  ['an unclosed quote above the header', `"North bay\n${CLEAN_TEXT}`],
])('reads a file with %s', (_description, text) => {
  const { readings, skippedRows } = parseReadingsCsv(text);
  expect({ readings, skippedRows }).toEqual({
    readings: CLEAN_READINGS,
    skippedRows: [],
  });
});

it('takes the unit and the offset from a logger’s report', () => {
  const { readings } = parseLines([
    'All temperatures are in degrees Fahrenheit.',
    'Description: "Bay 2',
    'Time Base: UTC+01:00',
    'Alarm Zone,Allow Time,Status',
    'High,0s,OK',
    'Start Time:,2027/05/01 21:10:24',
    'Date,Time,Temperature,Humidity',
    '2027/05/01,21:10:24, 140.0, 44.4',
  ]);
  expect(readings).toEqual([
    { takenAt: Date.parse('2027-05-01T20:10:24Z'), tempC: 60 },
  ]);
});

it('does not take the unit from a target in the title', () => {
  const { question } = parseLines([
    'Keep above 131°F',
    'Date,Temp',
    '2027-05-01,60',
  ]);
  expect(question.answerLabel).toBe('Unit');
});

it('numbers rows as a spreadsheet does, across chunks of multi-line notes', () => {
  const rows = range(3000).map(() => '2027-05-01,60,,"one\ntwo\nthree"');
  const { skippedRows } = parseLines([
    'Title',
    HEADER,
    ...rows,
    '',
    'Average,60',
  ]);
  expect(skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([3004]);
});

it.each([
  [' \n', 'is empty'],
  [HEADER, 'no readings below'],
  ['2027-05-01,60\n2027-05-02,61', 'couldn’t find the column headings'],
  ['PK\x03\x04\x14\0', 'save it as “CSV UTF-8”'],
  ['Date,Humidity\n2027-05-01,60', 'Air humidity isn’t compost moisture'],
  [CLEAN_TEXT.replace('Turned', '"Turned'), 'Row 2 has a stray quotation mark'],
])('rejects %j with the cause', (text, expectedMessage) => {
  expect(() => parseReadingsCsv(text)).toThrow(expectedMessage);
});
