// Each function saves a built record through the repositories, first adding any parent that
// `overrides` does not name, and resolves to the saved record.
import {
  buildClient,
  buildComparison,
  buildHorse,
  buildPhoto,
  buildReport,
  buildTracing,
  buildVisit,
} from './builders';

export const addClient = (repositories, overrides) =>
  repositories.clients.save(buildClient(overrides));

export const addHorse = (repositories, overrides) =>
  repositories.horses.save(buildHorse(overrides));

/** `overrides` may hold `measurements` and `adjustments`. */
export async function addVisit(repositories, overrides = {}) {
  const horseId = overrides.horseId ?? (await addHorse(repositories)).id;
  return repositories.visits.save(buildVisit({ ...overrides, horseId }));
}

/** Adds the record only, so its file is missing. */
export async function addPhoto(repositories, { horseId, ...overrides } = {}) {
  const visitId = overrides.visitId ?? (await addVisit(repositories, { horseId })).id;
  return repositories.photos.add(buildPhoto({ ...overrides, visitId }));
}

export async function addTracing(repositories, { horseId, visitId, ...overrides } = {}) {
  const photoId = overrides.photoId ?? (await addPhoto(repositories, { horseId, visitId })).id;
  return repositories.tracings.save(buildTracing({ ...overrides, photoId }));
}

/** Without `tracingIds`, compares two equal tracings of two new visits. */
export async function addComparison(repositories, overrides = {}) {
  if (overrides.tracingIds) {
    const { horseId } = await repositories.tracings.get(overrides.tracingIds[0]);
    return repositories.comparisons.save(buildComparison({ ...overrides, horseId }));
  }
  const horseId = overrides.horseId ?? (await addHorse(repositories)).id;
  const baseline = await addTracing(repositories, { horseId });
  const compared = await addTracing(repositories, { horseId });
  return addComparison(repositories, { ...overrides, tracingIds: [baseline.id, compared.id] });
}

/** Without `visitIds`, lists one new visit. */
export async function addReport(repositories, overrides = {}) {
  const horseId = overrides.horseId ?? (await addHorse(repositories)).id;
  const visitIds = overrides.visitIds ?? [(await addVisit(repositories, { horseId })).id];
  return repositories.reports.save(buildReport({ ...overrides, horseId, visitIds }));
}
