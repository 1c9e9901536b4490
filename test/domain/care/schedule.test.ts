import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { formatCountdown } from '../../../src/domain/assessment/countdown';
import { listCareTypes } from '../../../src/domain/care/careEvents';
import { getExpectedDayCount } from '../../../src/domain/project/projectSchedule';
import { listDueTasks } from '../../../src/domain/reminders/dueTasks';
import { buildProjectTimeline } from '../../../src/domain/widgets/buildWidgetSnapshot';
import {
  assessOnDay,
  createCareEvent,
  getDayTime,
} from '../../helpers/domain/assessment';

const FILLING = { isFilling: true };
const FULL_ON_DAY_20 = { isFilling: false, filledAt: getDayTime(20) };

function findDueDate(kind: string, fields: object) {
  return listDueTasks(assessOnDay(0, fields)).find((task) => task.kind === kind)
    ?.dueDate;
}

describe('care events', () => {
  it.each([
    [{ method: 'vermi' }, ['added', 'watered', 'drained']],
    [{ method: 'bokashi' }, ['added', 'drained']],
    [{ method: 'bokashi', filling: FULL_ON_DAY_20 }, ['drained']],
    [{ method: 'johnsonSu' }, ['watered']],
    [{ method: 'hot', phaseChangedAt: getDayTime(20) }, ['watered']],
  ])('for %j are %j', (fields, expected) => {
    expect(listCareTypes(assessOnDay(20, fields).project)).toEqual(expected);
  });

  it.each([
    [11, 'ok'],
    [12, 'attention'],
  ])('on day 5 count as activity, so day %i is %s', (day, expected) => {
    const entries = [createCareEvent(5, 'watered')];
    expect(assessOnDay(day, { entries }).status).toBe(expected);
  });

  it('postpone the reading task', () => {
    expect(
      findDueDate('reading', { entries: [createCareEvent(5, 'watered')] }),
    ).toBe('2027-03-09');
  });
});

describe('the drain task', () => {
  it.each([
    ['the start', [], '2027-03-03'],
    ['the last drain', [createCareEvent(3, 'drained')], '2027-03-06'],
  ])('is due two days after %s', (_description, entries, expected) => {
    expect(findDueDate('drain', { method: 'bokashi', entries })).toBe(expected);
  });

  it.each([
    { method: 'vermi' },
    { method: 'bokashi', phaseChangedAt: getDayTime(0) },
  ])('is absent for %j', (fields) => {
    expect(findDueDate('drain', fields)).toBeUndefined();
  });
});

describe('a project that is still filling', () => {
  it('has no ferment end', () => {
    expect(
      findDueDate('fermentEnd', { method: 'bokashi', filling: FILLING }),
    ).toBeUndefined();
  });

  it('shows no ferment day in the widgets', () => {
    const assessment = assessOnDay(20, { method: 'bokashi', filling: FILLING });
    expect(
      buildProjectTimeline(assessment, METRIC_FORMAT).widgetProject.days[0],
    ).toMatchObject({
      countdownText: 'Still filling',
      progress: null,
    });
  });

  it('keeps the turn task of a tumbler', () => {
    expect(findDueDate('turn', { method: 'tumbler', filling: FILLING })).toBe(
      '2027-03-03',
    );
  });

  it('stops filling under a method that does not support it', () => {
    expect(
      assessOnDay(0, { method: 'hot', filling: FILLING }).project.isFilling,
    ).toBe(false);
  });
});

describe('a project that was marked full', () => {
  it('counts the ferment from that day', () => {
    const { countdown } = assessOnDay(25, {
      method: 'bokashi',
      filling: FULL_ON_DAY_20,
    });
    expect(formatCountdown(countdown)).toBe('Ferment day 6 of 14');
  });

  it('counts the expected finish from that day', () => {
    const { project } = assessOnDay(25, {
      method: 'tumbler',
      filling: FULL_ON_DAY_20,
    });
    expect(getExpectedDayCount(project)).toBe(20 + 56);
  });
});

describe('a custom interval', () => {
  it('sets the turn task', () => {
    expect(findDueDate('turn', { turnIntervalDays: 7 })).toBe('2027-03-08');
  });

  it('adds no turn task to a method that is never turned', () => {
    expect(
      findDueDate('turn', { method: 'vermi', turnIntervalDays: 7 }),
    ).toBeUndefined();
  });

  it('sets the reading task', () => {
    expect(findDueDate('reading', { readingIntervalDays: 14 })).toBe(
      '2027-03-15',
    );
  });

  it.each([
    [1, 6, 'ok'],
    [1, 7, 'attention'],
    [14, 17, 'ok'],
    [14, 18, 'attention'],
  ])(
    'of %i days between readings gives day %i the status %s',
    (readingIntervalDays, day, expected) => {
      expect(assessOnDay(day, { readingIntervalDays }).status).toBe(expected);
    },
  );
});
