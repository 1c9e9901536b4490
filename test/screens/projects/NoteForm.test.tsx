import { act } from '@testing-library/react-native';
import { pressButton, selectMenuItem } from '../../helpers/actions/userActions';
import { renderProjectDetail } from '../../helpers/renderApp';

it('keeps a note that arrived while the untouched form was open', async () => {
  const { stores, projectId } = await renderProjectDetail({ note: 'Old' });
  const { projects } = stores;
  await selectMenuItem('Edit note');
  await act(() =>
    projects.updateRecordNote(projects.getProject(projectId), 'New'),
  );

  await pressButton('Save');

  expect(projects.getProject(projectId).note).toBe('New');
});
