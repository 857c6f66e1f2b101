import { HorseListScreen } from '../screens/HorseListScreen';
import { createLazyScreen } from './createLazyScreen';

/** Screen components by route name. The first is the initial route. */
export const SCREENS = {
  HorseList: HorseListScreen,
  HorseForm: createLazyScreen('HorseFormScreen', () => import('../screens/HorseFormScreen')),
  HorseDetail: createLazyScreen('HorseDetailScreen', () => import('../screens/HorseDetailScreen')),
  AdjustmentHistory: createLazyScreen(
    'AdjustmentHistoryScreen',
    () => import('../screens/AdjustmentHistoryScreen'),
  ),
  ClientList: createLazyScreen('ClientListScreen', () => import('../screens/ClientListScreen')),
  ClientDetail: createLazyScreen(
    'ClientDetailScreen',
    () => import('../screens/ClientDetailScreen'),
  ),
  ClientForm: createLazyScreen('ClientFormScreen', () => import('../screens/ClientFormScreen')),
  VisitForm: createLazyScreen('VisitFormScreen', () => import('../screens/VisitFormScreen')),
  Visit: createLazyScreen('VisitScreen', () => import('../screens/VisitScreen')),
  PhotoViewer: createLazyScreen('PhotoViewerScreen', () => import('../screens/PhotoViewerScreen')),
  Camera: createLazyScreen('CameraScreen', () => import('../screens/CameraScreen')),
  Workbench: createLazyScreen('WorkbenchScreen', () => import('../screens/WorkbenchScreen')),
  Compare: createLazyScreen('CompareScreen', () => import('../screens/CompareScreen')),
  ReportBuilder: createLazyScreen(
    'ReportBuilderScreen',
    () => import('../screens/ReportBuilderScreen'),
  ),
  ReportPreview: createLazyScreen(
    'ReportPreviewScreen',
    () => import('../screens/ReportPreviewScreen'),
  ),
  Backup: createLazyScreen('BackupScreen', () => import('../screens/BackupScreen')),
  Models: createLazyScreen('ModelsScreen', () => import('../screens/ModelsScreen')),
  SavedModels: createLazyScreen('SavedModelsScreen', () => import('../screens/SavedModelsScreen')),
  SavedModel: createLazyScreen('SavedModelScreen', () => import('../screens/SavedModelScreen')),
  SaddleCapture: createLazyScreen(
    'SaddleCaptureScreen',
    () => import('../screens/SaddleCaptureScreen'),
  ),
  Settings: createLazyScreen('SettingsScreen', () => import('../screens/SettingsScreen')),
  Letterhead: createLazyScreen('LetterheadScreen', () => import('../screens/LetterheadScreen')),
  About: createLazyScreen('AboutScreen', () => import('../screens/AboutScreen')),
};
