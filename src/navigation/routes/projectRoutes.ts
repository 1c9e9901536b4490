import { EditNoteScreen } from '../../screens/EditNote/EditNoteScreen';
import { LogReadingScreen } from '../../screens/LogReading/LogReadingScreen';
import { LogTurnScreen } from '../../screens/LogTurn/LogTurnScreen';
import { ProjectDetailScreen } from '../../screens/ProjectDetail/ProjectDetailScreen';
import { ProjectFormScreen } from '../../screens/ProjectForm/ProjectFormScreen';
import { ProjectListScreen } from '../../screens/ProjectList/ProjectListScreen';
import { FORM_OPTIONS, SHEET_OPTIONS, TAB_OPTIONS } from '../screenOptions';

export const projectRoutes = {
  ProjectList: { screen: ProjectListScreen, options: TAB_OPTIONS },
  ProjectDetail: { screen: ProjectDetailScreen },
  ProjectForm: { screen: ProjectFormScreen, options: FORM_OPTIONS },
  LogReading: { screen: LogReadingScreen, options: SHEET_OPTIONS },
  LogTurn: { screen: LogTurnScreen, options: SHEET_OPTIONS },
  EditNote: { screen: EditNoteScreen, options: SHEET_OPTIONS },
};
