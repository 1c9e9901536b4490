import {
  parseLines,
  parseLocalTime,
  parseWithAnswer,
} from '../../helpers/domain/csvImport';

const takenAt = parseLocalTime('2027-05-01');

function buildLines(names: string, cells: string) {
  return [`Date,${names}`, `2027-05-01,${cells}`];
}

it.each([
  ['Temperature_Fahrenheit', '140', { tempC: 60 }],
  ['tempF', '140', { tempC: 60 }],
  ['Windrow (℉)', '140', { tempC: 60 }],
  ['Temp', '140 °F', { tempC: 60 }],
  ['Temp,Unit', '140,F', { tempC: 60 }],
  ['Temp °C', '−5', { tempC: -5 }],
  ['Temp °C,Temp °F', ',140', { tempC: 60 }],
  ['Temp °C', '0', { tempC: 0 }],
  ['Air temp °C,Core temp °C', '12,60', { tempC: 60 }],
  ['Temp °C,Relative humidity', '60,85', { tempC: 60 }],
  ['Temp °C,Moisture', 'n/a,55%', { moisturePct: 55 }],
  ['Temp °C,Ambient moisture %', '60,85', { tempC: 60 }],
  ['Temp °C,pH', '60,7.2', { tempC: 60 }],
  ['PM2.5(µg/m³),Temp °C', '45,60', { tempC: 60 }],
  ['Moisture', 'Damp', { moisturePct: 50, squeezeLevel: 'damp' }],
  ['Temp °C,Notes', ',Turned', { note: 'Turned' }],
])('reads the columns %j with the cells %j', (names, cells, expectedValues) => {
  expect(parseLines(buildLines(names, cells)).readings).toEqual([
    { takenAt, ...expectedValues },
  ]);
});

it.each([
  ['Temp', '68', 'Fahrenheit', { tempC: 20 }],
  ['Pile C temp', '68', 'Fahrenheit', { tempC: 20 }],
  ['Top °C,Middle °C', '50,60', 'Middle °C', { tempC: 60 }],
  [
    'Top °C,Middle °C',
    '50,60',
    'All of them',
    { tempC: 55, probeTempsC: [50, 60] },
  ],
  ['Windrow 1,Windrow 2', '50C,60C', 'Windrow 2', { tempC: 60 }],
  ['Moisture 1,Moisture 2', '40,50', 'Moisture 2', { moisturePct: 50 }],
  [
    'Internal Temp (°C),External Probe',
    '18,61C',
    'External Probe',
    { tempC: 61 },
  ],
  [
    'Temp 1 ft (°C),3 ft',
    '60,50C',
    'All of them',
    { tempC: 55, probeTempsC: [60, 50] },
  ],
  ['Temp °C,Moisture (1-10)', '60,5', 'No moisture', { tempC: 60 }],
  ['Temp °C,Moisture added (gal)', '60,20', 'No moisture', { tempC: 60 }],
  ['Temp °C,Moisture', '60,good', 'No moisture', { tempC: 60 }],
  ['Moisture', '0.55', 'A fraction', { moisturePct: 55 }],
])(
  'asks about the columns %j with the cells %j, and follows the answer %j',
  (names, cells, label, expectedValues) => {
    expect(parseWithAnswer(buildLines(names, cells), label).readings).toEqual([
      { takenAt, ...expectedValues },
    ]);
  },
);

it('prefers the stated unit to the temperatureUnit option', () => {
  expect(
    parseLines(buildLines('Temp °C', '60'), { temperatureUnit: 'F' })
      .readings[0].tempC,
  ).toBe(60);
});

it.each([
  ['warm,,', '“warm” isn’t a plain number'],
  ['140,,', '“140” isn’t between -20°C and 90°C'],
  ['60,120,', '“120” isn’t 0–100%'],
  [',,', 'no temperature, moisture or note'],
  ['61,5,,', 'more cells than there are headings'],
  ['60,,Tr\uFFFDs sec', 'Save the file as “CSV UTF-8”'],
])('skips the cells %j with the reason', (cells, expectedReason) => {
  expect(
    parseLines(buildLines('Temp °C,Moisture,Notes', cells)).skippedRows,
  ).toEqual([
    { rowNumber: 2, reason: expect.stringContaining(expectedReason) },
  ]);
});

it('treats batch names that differ in case or Unicode form as one batch', () => {
  const { readings } = parseLines([
    'Date,Pile,Temp °C',
    '2027-05-01,Caf\u00e9,55',
    '2027-05-02,CAFE\u0301,61',
  ]);
  expect(readings).toHaveLength(2);
});

it('applies a merged header cell to each name below it', () => {
  const lines = [
    'Date,Temp (F),',
    ',Windrow 1,Windrow 2',
    '2027-05-01,120,140',
  ];
  expect(parseWithAnswer(lines, 'Temp (F) (Windrow 2)').readings).toEqual([
    { takenAt, tempC: 60 },
  ]);
});

it('omits a moisture column whose unit row says %RH', () => {
  const lines = ['Date,Temp,Moisture', ',°C,%RH', '2027-05-01,60,85'];
  expect(parseLines(lines).readings).toEqual([{ takenAt, tempC: 60 }]);
});

it.each([
  ['60,Y', [takenAt]],
  [',x', [takenAt]],
  ['60,no', []],
  ['60,', []],
])('reads the turn in the cells %j', (cells, turnTimes) => {
  expect(parseLines(buildLines('Temp °C,Turned?', cells))).toMatchObject({
    turnTimes,
    skippedRows: [],
  });
});

it('lists a column of turn counts as ignored', () => {
  expect(
    parseLines(buildLines('Temp °C,Turns', '60,3')).ignoredColumnNames,
  ).toEqual(['Turns']);
});
