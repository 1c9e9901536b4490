import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getDayIndex,
  getLocalDate,
  getStartOfDay,
} from '../../src/domain/calendar';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 500 };

// Santiago and Havana skip midnight; Lord Howe changes by 30 minutes.
const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const dateArbitrary = fc
  .nat(3650)
  .map((offset) => addDays('2022-01-01', offset));
const clockTimeArbitrary = fc.constantFrom('00:01', '02:30', '12:00', '23:59');

describe('calendar', () => {
  it('counts calendar days at any time of day in any time zone', () => {
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        dateArbitrary,
        fc.nat(400),
        clockTimeArbitrary,
        (timeZone, startDate, dayCount, clockTime) => {
          setTimeZone(timeZone);
          const timestamp = new Date(
            `${addDays(startDate, dayCount)}T${clockTime}`,
          ).getTime();
          expect(getDayIndex(startDate, timestamp)).toBe(dayCount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('agrees with Intl on the local date of a timestamp', () => {
    const timestampArbitrary = fc.integer({
      min: Date.UTC(2022, 0),
      max: Date.UTC(2032, 0),
    });
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        timestampArbitrary,
        (timeZone, timestamp) => {
          setTimeZone(timeZone);
          expect(getLocalDate(timestamp)).toBe(
            new Date(timestamp).toLocaleDateString('sv-SE', { timeZone }),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('starts each day one millisecond after the previous day ends', () => {
    fc.assert(
      fc.property(timeZoneArbitrary, dateArbitrary, (timeZone, date) => {
        setTimeZone(timeZone);
        const start = getStartOfDay(date);
        expect([getLocalDate(start - 1), getLocalDate(start)]).toEqual([
          addDays(date, -1),
          date,
        ]);
      }),
      {
        ...PROPERTY_OPTIONS,
        examples: [
          ['America/Santiago', '2027-09-05'],
          ['America/New_York', '2027-11-07'],
        ],
      },
    );
  });

  it('counts the 23-hour day of a clock change as one day', () => {
    expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
  });

  it('returns day index 0 if a time zone change moves an entry before the start', () => {
    setTimeZone('Pacific/Pago_Pago');
    expect(
      getDayIndex('2027-05-15', Date.parse('2027-05-15T00:30+12:00')),
    ).toBe(0);
  });
});
