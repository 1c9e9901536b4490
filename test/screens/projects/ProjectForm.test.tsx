import { act, fireEvent, screen } from '@testing-library/react-native';
import { FAKE_START_TIME } from '../../../dev/fakes/createFakeServices';
import { DAY_MS } from '../../../src/domain/calendar';
import {
  fillField,
  pressButton,
  selectDate,
  selectMenuItem,
  selectOption,
} from '../../helpers/actions/userActions';
import { getDateDaysAgo, TODAY } from '../../helpers/openStores';
import { renderApp, renderProjectDetail } from '../../helpers/renderApp';

async function renderNewProjectForm() {
  const app = await renderApp();
  await pressButton('New batch');
  await fillField('Name', 'North bay');
  return {
    ...app,
    listProjects: () => app.stores.catalog.listEntities('project'),
  };
}

describe('a new project', () => {
  it.each([
    ['Name', '', 'Enter a name.'],
    ['Name', 'x'.repeat(61), 'Keep the name to 60 characters or fewer.'],
    ['Volume', '0', 'Enter a volume from 0.1 to 10,000,000 L.'],
    ['Volume', '1,000,000', 'Leave out the thousands separators.'],
    ['Turn every', '0', 'Enter a whole number of days from 1 to 90.'],
    ['Check every', '1.5', 'Enter a whole number of days from 1 to 90.'],
    ['Volume', '1,200', /could mean two numbers/],
  ])('shows an inline error for the %s "%s"', async (label, text, expected) => {
    await renderNewProjectForm();
    await fillField(label, text);
    await pressButton('Save');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('refuses a start date in the future', async () => {
    await renderNewProjectForm();
    await pressButton('Started');
    await selectDate(getDateDaysAgo(-1));
    await pressButton('Save');
    expect(
      screen.getByText('The start date can’t be in the future.'),
    ).toBeOnTheScreen();
  });

  it('is saved once by a double tap', async () => {
    const { listProjects } = await renderNewProjectForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(listProjects()).toHaveLength(1);
  });

  it('asks before discarding typed text', async () => {
    await renderNewProjectForm();
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('North bay')).toBeOnTheScreen();
  });

  it('closes after the discard is confirmed', async () => {
    await renderNewProjectForm();
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('Start your first batch')).toBeOnTheScreen();
  });
});

describe('the location', () => {
  it('is taken from the device, rounded', async () => {
    const { listProjects } = await renderNewProjectForm();
    await pressButton('Use my location');
    await pressButton('Save');
    expect(listProjects()).toMatchObject([{ lat: 51.45, lon: -2.59 }]);
  });

  it('links to the system settings if permission is denied', async () => {
    const { services } = await renderNewProjectForm();
    services.location.result = { status: 'denied' };
    await pressButton('Use my location');
    await pressButton('Open Settings');
    expect(services.lifecycle.systemSettingsOpenCount).toBe(1);
  });

  it('accepts typed coordinates with a toggled sign', async () => {
    const { listProjects } = await renderNewProjectForm();
    await pressButton('Type coordinates');
    await fillField('Latitude', '33,9');
    await pressButton('Plus or minus for Latitude');
    await fillField('Longitude', '151.2');
    await pressButton('Save');
    expect(listProjects()).toMatchObject([{ lat: -33.9, lon: 151.2 }]);
  });

  it('is not stored for an indoor project', async () => {
    const { listProjects } = await renderNewProjectForm();
    await pressButton('Use my location');
    await selectOption('Indoor');
    await pressButton('Save');
    expect(listProjects()[0].lat).toBeUndefined();
  });
});

describe('an edited project', () => {
  it('shows its new name on the detail screen', async () => {
    await renderProjectDetail();
    await selectMenuItem('Edit batch');
    await fillField('Name', 'South bay');
    await pressButton('Save');
    expect(
      screen.getByRole('heading', { name: 'South bay' }),
    ).toBeOnTheScreen();
  });

  it('refuses a start date after its first log entry', async () => {
    const { stores, projectId } = await renderProjectDetail({
      startedAt: getDateDaysAgo(5),
    });
    await act(() =>
      stores.logs.addTurn(projectId, {
        turnedAt: FAKE_START_TIME - 2 * DAY_MS,
      }),
    );
    await selectMenuItem('Edit batch');
    await pressButton('Started');
    await selectDate(TODAY);
    await pressButton('Save');
    expect(screen.getByText(/log begins on 13 May/)).toBeOnTheScreen();
  });
});

describe('the placement of a new bokashi project', () => {
  it('defaults to indoor', async () => {
    await renderNewProjectForm();
    await selectOption('Bokashi');
    expect(screen.getByRole('radio', { name: 'Indoor' })).toBeChecked();
  });

  it('keeps a choice made before the method', async () => {
    await renderNewProjectForm();
    await selectOption('Outdoor');
    await selectOption('Bokashi');
    expect(screen.getByRole('radio', { name: 'Outdoor' })).toBeChecked();
  });
});

describe('saving the edit form', () => {
  it('keeps a field that changed while the form was open', async () => {
    const { stores, projectId } = await renderProjectDetail();
    await selectMenuItem('Edit batch');
    await fillField('Volume', '900');
    await act(() =>
      stores.projects.updateProject(projectId, { name: 'Renamed' }),
    );
    await pressButton('Save');
    expect(stores.projects.getProject(projectId)).toMatchObject({
      name: 'Renamed',
      volumeL: 900,
    });
  });

  it('applies a turn interval to the countdown', async () => {
    await renderProjectDetail();
    await selectMenuItem('Edit batch');
    await fillField('Turn every', '7');
    await pressButton('Save');
    expect(screen.getByText('Turn in 7 days')).toBeOnTheScreen();
  });

  it('restores the default interval if the field is cleared', async () => {
    await renderProjectDetail({ turnIntervalDays: 7 });
    await selectMenuItem('Edit batch');
    await fillField('Turn every', '');
    await pressButton('Save');
    expect(screen.getByText('Turn in 3 days')).toBeOnTheScreen();
  });
});
