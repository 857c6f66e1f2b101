import { createClientRepository } from './clients';
import { createComparisonRepository } from './comparisons';
import { createDraftRepository } from './drafts';
import { createFitterProfileRepository } from './fitterProfile';
import { createHorseRepository } from './horses';
import { createPendingFileRepository } from './pendingFiles';
import { createPhotoRepository } from './photos';
import { createPreferenceRepository } from './preferences';
import { createReportRepository } from './reports';
import { createSaddleModelRepository } from './saddleModels';
import { createStorageRepository } from './storage';
import { createTracingRepository } from './tracings';
import { createVisitRepository } from './visits';

export function createRepositories(database) {
  return {
    clients: createClientRepository(database),
    horses: createHorseRepository(database),
    visits: createVisitRepository(database),
    photos: createPhotoRepository(database),
    tracings: createTracingRepository(database),
    comparisons: createComparisonRepository(database),
    reports: createReportRepository(database),
    saddleModels: createSaddleModelRepository(database),
    fitterProfile: createFitterProfileRepository(database),
    drafts: createDraftRepository(database),
    preferences: createPreferenceRepository(database),
    pendingFiles: createPendingFileRepository(database),
    storage: createStorageRepository(database),
  };
}
