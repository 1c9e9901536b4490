import { screen } from '@testing-library/react-native';
import { METRIC_FORMAT } from '../../dev/fakes/createFakeServices';
import {
  finishProject,
  openDiagnosis,
  startFillingProject,
} from '../helpers/actions/careActions';
import {
  advanceDays,
  pressButton,
  selectOption,
} from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';

const US_FORMAT = {
  ...METRIC_FORMAT,
  temperatureUnit: 'F',
  unitSystem: 'us',
  isMonthFirst: true,
};

async function submitSqueezeTest(level: string) {
  await pressButton('Log Reading');
  await selectOption(level);
  await pressButton('Save');
}

describe('a tumbler with only a wet squeeze test, in US units', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp({
      services: { getLocaleFormat: () => US_FORMAT },
    }));
    await startFillingProject('Tumbler');
    await advanceDays(services, 10);
    await submitSqueezeTest('Wet');
    await openDiagnosis('Rotten smell');
  });

  it('has its smell explained by the squeeze test', () => {
    expect(
      screen.getByText(/^Based on your latest reading: Wet/),
    ).toBeOnTheScreen();
  });

  it('reaches Problem when the smell is logged', async () => {
    await pressButton('Log this sign');

    expect(screen.getByText('Problem')).toBeOnTheScreen();
    expect(screen.getByText('Rotten smell: too wet')).toBeOnTheScreen();
  });

  describe('after the remedy', () => {
    beforeEach(async () => {
      await pressButton('Log this sign');
      await advanceDays(services, 4);
      await pressButton('Log Turn');
      await submitSqueezeTest('Damp');
      await pressButton(/^Mark as resolved/);
    });

    it('is OK again', () => {
      expect(screen.getByText('OK')).toBeOnTheScreen();
    });

    it('shows no empty temperature chart', () => {
      expect(screen.queryByText('No temperature logged')).toBeNull();
    });

    it('expects to finish 56 days after it is marked full', async () => {
      await pressButton('Mark as full');

      expect(screen.getByText(/Day 14 of about 70$/)).toBeOnTheScreen();
    });

    it('ends with a Run Summary in pounds', async () => {
      await pressButton('Mark as full');
      await advanceDays(services, 56);
      await finishProject('40');

      expect(screen.getByLabelText('Yield: 40 lb')).toBeOnTheScreen();
      expect(screen.getByText('Spin · 56 days')).toBeOnTheScreen();
    });
  });
});
