import { screen } from '@testing-library/react-native';
import {
  advanceDays,
  fillField,
  pressButton,
  selectDate,
  selectMenuItem,
  submitReading,
} from '../../helpers/actions/userActions';
import { getDateDaysAgo } from '../../helpers/openStores';
import { renderApp, renderProjectDetail } from '../../helpers/renderApp';
import { loadLog, openStoredProject } from '../../helpers/storedProject';

describe('Log Turn', () => {
  it('logs one turn for a double tap', async () => {
    const { stores, projectId } = await renderProjectDetail();
    await pressButton('Log Turn');
    await pressButton('Log Turn');
    expect(await loadLog(stores, projectId)).toHaveLength(1);
  });

  it('is reversed by Undo', async () => {
    await renderProjectDetail({ startedAt: getDateDaysAgo(3) });
    await pressButton('Log Turn');
    await pressButton('Undo');
    expect(screen.getByText('Turn today')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { services } = await renderProjectDetail();
    services.storage.remainingWriteCount = 0;
    await pressButton('Log Turn');
    expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
  });

  it('can be backdated from the menu', async () => {
    await renderProjectDetail({ startedAt: getDateDaysAgo(5) });
    await selectMenuItem('Log an earlier turn');
    await pressButton(/^Date and time/);
    await selectDate(`${getDateDaysAgo(1)}T18:00`);
    await pressButton('Save');
    expect(screen.getByText('Turn in 2 days')).toBeOnTheScreen();
  });
});

describe('ProjectDetailScreen', () => {
  it('gives the temperature chart a spoken summary', async () => {
    await renderProjectDetail();
    await submitReading({ temperature: '61' });
    expect(
      screen.getByLabelText(
        'Temperature chart. 1 reading, lowest 61°C, highest 61°C on day 0, latest 61°C.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the age of a moisture that is older than the temperature', async () => {
    const { services } = await renderProjectDetail();
    await submitReading({ moisture: '50' });
    await advanceDays(services, 2);
    await submitReading({ temperature: '61' });
    expect(
      screen.getByText('Measured just now · 50% moisture 2 days ago'),
    ).toBeOnTheScreen();
  });

  it('shows no empty charts for bokashi', async () => {
    await renderProjectDetail({ method: 'bokashi' });
    expect(screen.queryByLabelText(/chart/)).toBeNull();
  });

  it('renders only the first rows of a long log', async () => {
    const { storage } = await openStoredProject(500);
    await renderApp({ services: { storage } });
    await pressButton('North bay');
    expect((await screen.findAllByLabelText(/^60°C/)).length).toBeLessThan(50);
  });

  it('shows a note that was added from the menu', async () => {
    await renderProjectDetail();
    await selectMenuItem('Add a note');
    await fillField('Note', 'Mostly horse bedding');
    await pressButton('Save');
    expect(screen.getByText('Mostly horse bedding')).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])(
    'after %s in the deletion dialog, leaves %i projects',
    async (buttonLabel, expectedCount) => {
      const { stores } = await renderProjectDetail();
      await selectMenuItem('Delete batch');
      await pressButton(buttonLabel);
      expect(stores.projects.assessments).toHaveLength(expectedCount);
    },
  );
});
