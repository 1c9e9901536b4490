import { screen } from '@testing-library/react-native';
import {
  finishProject,
  openDiagnosis,
  startFillingProject,
  submitCareEvent,
} from '../helpers/actions/careActions';
import {
  advanceDays,
  pressButton,
  selectDate,
} from '../helpers/actions/userActions';
import { listFireTimes } from '../helpers/reminders';
import { renderApp } from '../helpers/renderApp';

describe('a bokashi project that has been filling for 20 days', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp());
    await startFillingProject('Bokashi');
    await advanceDays(services, 20);
    await submitCareEvent('Added material');
  });

  it('is not declared fermented', () => {
    expect(screen.getByText('Still filling')).toBeOnTheScreen();
    expect(screen.queryByText(/^Fermented/)).toBeNull();
  });

  it('reports white mould as normal', async () => {
    await openDiagnosis('White mould');

    expect(screen.getByText('White mould is a good sign')).toBeOnTheScreen();
    expect(screen.queryByText('Log this sign')).toBeNull();
  });

  it('schedules a reminder two days after a drain', async () => {
    await pressButton('Drained');

    expect(listFireTimes(services, 'drain')).toEqual(['2027-06-06 09:00']);
  });

  it('is due for a drain again after Undo', async () => {
    await pressButton('Drained');
    await pressButton('Undo');

    expect(screen.getByText('Drain the liquid')).toBeOnTheScreen();
  });

  describe('once marked full', () => {
    beforeEach(() => pressButton('Mark as full'));

    it('starts its ferment', () => {
      expect(screen.getByText('Ferment day 1 of 14')).toBeOnTheScreen();
    });

    it('schedules a reminder for the end of the ferment', () => {
      expect(listFireTimes(services, 'fermentEnd')).toEqual([
        '2027-06-18 09:00',
      ]);
    });

    it('is filling again after Undo', async () => {
      await pressButton('Undo');

      expect(screen.getByText('Still filling')).toBeOnTheScreen();
    });

    it('can have that date corrected', async () => {
      await pressButton(/^Marked full/);
      await selectDate('2027-06-01');

      expect(screen.getByText('Ferment day 4 of 14')).toBeOnTheScreen();
    });

    describe('and harvested from the soil', () => {
      beforeEach(async () => {
        await advanceDays(services, 14);
        await pressButton('Move to Soil Integration');
        await pressButton('Start Soil Integration');
        await advanceDays(services, 15);
        await finishProject('9');
      });

      it('shows the length of each stage', () => {
        expect(screen.getByText('Fill · 20 days')).toBeOnTheScreen();
        expect(screen.getByText('Ferment · 14 days')).toBeOnTheScreen();
        expect(
          screen.getByText('Soil Integration · 15 days'),
        ).toBeOnTheScreen();
      });

      it('starts again as a project that is filling', async () => {
        await pressButton('Close');
        await pressButton(/^Start again/);
        await pressButton('Save');

        expect(screen.getByText('Bokashi · Active · Day 0')).toBeOnTheScreen();
        expect(screen.getByText('Still filling')).toBeOnTheScreen();
      });
    });
  });
});
