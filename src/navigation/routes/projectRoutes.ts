import { EditSymptomScreen } from '../../screens/EditSymptom/EditSymptomScreen';
import { LogCareScreen } from '../../screens/LogCare/LogCareScreen';
import { LogReadingScreen } from '../../screens/LogReading/LogReadingScreen';
import { LogTurnScreen } from '../../screens/LogTurn/LogTurnScreen';
import { NoteFormScreen } from '../../screens/NoteForm/NoteFormScreen';
import { PartialHarvestScreen } from '../../screens/PartialHarvest/PartialHarvestScreen';
import { ProjectDetailScreen } from '../../screens/ProjectDetail/ProjectDetailScreen';
import { ProjectFormScreen } from '../../screens/ProjectForm/ProjectFormScreen';
import { ProjectListScreen } from '../../screens/ProjectList/ProjectListScreen';
import { SymptomCheckScreen } from '../../screens/SymptomCheck/SymptomCheckScreen';
import { SymptomDiagnosisScreen } from '../../screens/SymptomDiagnosis/SymptomDiagnosisScreen';
import { FORM_OPTIONS, SHEET_OPTIONS, TAB_OPTIONS } from '../screenOptions';

export const projectRoutes = {
  ProjectList: { screen: ProjectListScreen, options: TAB_OPTIONS },
  ProjectDetail: { screen: ProjectDetailScreen },
  ProjectForm: { screen: ProjectFormScreen, options: FORM_OPTIONS },
  LogReading: { screen: LogReadingScreen, options: SHEET_OPTIONS },
  LogTurn: { screen: LogTurnScreen, options: SHEET_OPTIONS },
  LogCare: { screen: LogCareScreen, options: SHEET_OPTIONS },
  PartialHarvest: { screen: PartialHarvestScreen, options: SHEET_OPTIONS },
  SymptomCheck: { screen: SymptomCheckScreen },
  SymptomDiagnosis: { screen: SymptomDiagnosisScreen, options: SHEET_OPTIONS },
  EditSymptom: { screen: EditSymptomScreen, options: SHEET_OPTIONS },
  NoteForm: { screen: NoteFormScreen, options: SHEET_OPTIONS },
};
