import { parseLines, parseWithAnswer } from '../../helpers/domain/csvImport';

function listTemperatures({ readings }) {
  return readings.map(({ tempC }) => tempC);
}

it.each(['Row', 'Location', 'Name', 'Compost pile', 'Pile/Row'])(
  'asks for the project if the column %j separates equal times',
  (name) => {
    const lines = [
      `Date,${name},Temp °C`,
      '2027-05-01,A,60',
      '2027-05-01,B,40',
      '2027-05-02,A,61',
      '2027-05-02,B,41',
    ];
    expect(listTemperatures(parseWithAnswer(lines, 'B'))).toEqual([40, 41]);
  },
);

it.each([
  [
    'no time repeats',
    ['2027-05-01,AB,60', '2027-05-02,CD,61', '2027-05-03,AB,62'],
  ],
  [
    'the column numbers the rows',
    ['2027-05-01,1,60', '2027-05-01,2,61', '2027-05-02,3,62'],
  ],
])('asks nothing about an unknown column if %s', (_description, rows) => {
  expect(listTemperatures(parseLines(['Date,Ref,Temp °C', ...rows]))).toEqual([
    60, 61, 62,
  ]);
});

it('assigns rows without a project name to the name above them', () => {
  const lines = [
    'Windrow,Date,Temp °C',
    'W1,2027-05-01,60',
    ',2027-05-02,61',
    'W2,2027-05-01,40',
    ',2027-05-02,41',
  ];
  expect(listTemperatures(parseWithAnswer(lines, 'W1'))).toEqual([60, 61]);
});

describe('stacked tables', () => {
  const titledLines = [
    'Windrow 1,',
    'Date,Temp °C',
    '2027-05-01,60',
    '',
    'Windrow 2,',
    'Date,Temp °C',
    '2027-05-02,40',
  ];
  const mixedUnitLines = [
    'Date,Temp F',
    '2027-05-01,140',
    'Date,Temp C',
    '2027-05-02,61',
  ];

  it.each([
    ['Windrow 1', [60]],
    ['Windrow 2', [40]],
    ['All of them', [60, 40]],
  ])('follow the answer %j', (label, expectedTempsC) => {
    expect(listTemperatures(parseWithAnswer(titledLines, label))).toEqual(
      expectedTempsC,
    );
  });

  it('are each read in the unit of their own header', () => {
    expect(
      listTemperatures(parseWithAnswer(mixedUnitLines, 'Table 2')),
    ).toEqual([61]);
  });

  it('are each read in the unit of their own unit row', () => {
    const lines = [
      'Date,Temp',
      ',°F',
      '2027-05-01,140',
      'Date,Temp',
      ',°C',
      '2027-05-02,61',
    ];
    expect(listTemperatures(parseWithAnswer(lines, 'Table 2'))).toEqual([61]);
  });

  it('can share one header', () => {
    const lines = [
      'Date,Temp °C',
      'Windrow 1,',
      '2027-05-01,60',
      'Windrow 2,',
      '2027-05-02,40',
    ];
    expect(listTemperatures(parseWithAnswer(lines, 'Windrow 2'))).toEqual([40]);
  });

  it('are one table across a logger’s status line', () => {
    const lines = [
      'Date,Temp °C',
      '2027-05-01,60',
      'Logger restarted',
      '2027-05-02,61',
    ];
    expect(listTemperatures(parseLines(lines))).toEqual([60, 61]);
  });

  it('cannot be combined if their headers differ', () => {
    const { choices } = parseLines(mixedUnitLines).question;
    expect(choices.map(({ label }) => label)).toEqual(['Table 1', 'Table 2']);
  });

  it('are one table if the header repeats without a title', () => {
    const lines = [
      'Date,Temp °C',
      '2027-05-01,60',
      'DATE,TEMP °C',
      '2027-05-02,61',
    ];
    expect(listTemperatures(parseLines(lines))).toEqual([60, 61]);
  });
});
