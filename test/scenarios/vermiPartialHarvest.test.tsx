import { screen } from '@testing-library/react-native';
import {
  finishProject,
  submitCareEvent,
  submitPartialHarvest,
} from '../helpers/actions/careActions';
import {
  advanceDays,
  fillField,
  pressButton,
  pressControl,
  submitProjectForm,
} from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';

describe('a vermi project with a partial harvest of 4 kg', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp());
    await submitProjectForm({ name: 'Shed worms', method: 'Worms' });
    await advanceDays(services, 90);
    await submitCareEvent('Fed');
    await submitPartialHarvest('4');
  });

  it('stays active', () => {
    expect(screen.getByText('Worms · Active')).toBeOnTheScreen();
  });

  it('shows the feed in the timeline and on the chart', () => {
    expect(screen.getByText('Fed')).toBeOnTheScreen();
    expect(screen.getByText('Fed ×1')).toBeOnTheScreen();
  });

  it('counts the yield in Analytics', async () => {
    await pressButton('Back');
    await pressControl('tab', 'Analytics');

    expect(screen.getByText('4')).toBeOnTheScreen();
    expect(screen.getByText('kg')).toBeOnTheScreen();
  });

  it('can have the yield corrected', async () => {
    await pressButton(/^Harvested 4 kg/);
    await fillField('Yield', '4.5');
    await pressButton('Save');

    expect(screen.getByText('Harvested 4.5 kg')).toBeOnTheScreen();
  });

  it('adds it to the final yield in the Run Summary', async () => {
    await advanceDays(services, 60);
    await finishProject('6');

    expect(screen.getByLabelText('Yield: 10 kg')).toBeOnTheScreen();
  });

  it('keeps litres apart from kilograms in the Run Summary', async () => {
    await submitPartialHarvest('12', /^By volume/);
    await finishProject('6');

    expect(
      screen.getByText('10 kg and 12 L from 3 harvests'),
    ).toBeOnTheScreen();
  });
});
