import { comparePeaks } from '../../../src/domain/analytics/comparison';
import { assessOnDay, createReading } from '../../helpers/domain/assessment';

/** `temperaturesByDay` maps a day of the test calendar to a temperature in °C. */
function createState(name: string, temperaturesByDay: object, fields = {}) {
  const entries = Object.entries(temperaturesByDay).map(([day, tempC]) =>
    createReading(Number(day), { tempC }),
  );
  return assessOnDay(30, { name, entries, ...fields });
}

function listFirstToPeak(...states) {
  return comparePeaks(states)
    .filter((row) => row.isFirstToPeak)
    .map((row) => row.project.name);
}

it('prefers an earlier peak to a higher one', () => {
  expect(
    listFirstToPeak(
      createState('A', { 2: 65, 6: 70 }),
      createState('B', { 3: 58 }),
    ),
  ).toEqual(['B']);
});

it('counts days from the start of each project', () => {
  expect(
    listFirstToPeak(
      createState('A', { 5: 60 }),
      createState('B', { 12: 60 }, { startedAt: '2027-03-11' }),
    ),
  ).toEqual(['B']);
});

it('uses the first day on which a maximum occurred', () => {
  expect(
    listFirstToPeak(
      createState('A', { 2: 60, 8: 60 }),
      createState('B', { 3: 60 }),
    ),
  ).toEqual(['A']);
});

it('breaks a tie of days by the higher peak', () => {
  expect(
    listFirstToPeak(createState('A', { 3: 60 }), createState('B', { 3: 61 })),
  ).toEqual(['B']);
});

it('selects every project in a tie of day and peak', () => {
  expect(
    listFirstToPeak(createState('A', { 3: 60 }), createState('B', { 3: 60 })),
  ).toEqual(['A', 'B']);
});

it('never selects a project without temperatures', () => {
  expect(
    listFirstToPeak(createState('A', {}), createState('B', { 9: -2 })),
  ).toEqual(['B']);
});

it('selects no project if none has a temperature', () => {
  expect(listFirstToPeak(createState('A', {}), createState('B', {}))).toEqual(
    [],
  );
});
