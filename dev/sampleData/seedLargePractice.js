import { ADJUSTMENT_KINDS } from '../../src/domain/validation/enums';
import { buildPracticeRecords } from './buildPracticeRecords';
import { SAMPLE_PRACTICE } from './samplePractice';
import { seedStore } from './seedStore';

export const LONG_HISTORY_HORSE_ID = 'horse-0';

const VISITS_PER_HORSE = 10;
const HORSES_PER_CLIENT = 4;
const TRACED_VISITS_PER_HORSE = 2;
const LAST_VISIT_TIME = Date.UTC(2027, 0, 8);
const HISTORY_MS = 10 * 365 * 86_400_000;
const LOCATIONS = ['withers', '2in_behind_withers', 'last_rib'];

const splitWords = text => text.split(' ');
const PREFIXES = splitWords(
  'Ashcombe Ballyvale Château Dunmore Elmwood Foxglove Glenard Highmoor Inchmore Juniper Kingsmead Larkhill Millbrook Northcote Oakfield Penrhos Quarry Redgate Stonelea Thornby',
);
const NAMES = splitWords(
  'Amber Biscuit Clover Dancer Élan Finn Gypsy Harvey Ivy Jester Kestrel Luna Murphy Nutmeg Otis Poppy Quest Rowan Storm Tilly Umber Velvet Willow',
);
const FORENAMES = splitWords(
  'Alice Ben Chloé Dev Erin Freya Gareth Hana Imogen Jonas Keira Łucja Marta Niamh Owen Pippa Rhys Sofia Theo Zoë',
);
const SURNAMES = splitWords(
  'Abbott Birch Carver Doyle Ellis Frost Gill Hart Ingram Joshi Kerr Lowe Müller Nash O’Neill Price Quinn Reed Shah Thorne Usher Vance Webb Yates Zając',
);

const pickItem = (items, index) => items[Math.floor(index) % items.length];

function createVisit(horseIndex, visitIndex, visitCount, tracedLocations) {
  const ageMs =
    (HISTORY_MS * (visitCount - 1 - visitIndex)) / visitCount + (horseIndex % 300) * 86_400_000;
  const gain = (horseIndex % 9) * 0.05 + (0.1 * visitIndex) / visitCount;
  const curves = tracedLocations.map(location => ({
    location,
    leftGain: gain,
    rightGain: gain * 0.9,
  }));
  return {
    visitDate: new Date(LAST_VISIT_TIME - ageMs).toISOString().slice(0, 10),
    saddleMake: 'Albion',
    saddleModel: 'K2',
    saddleSize: '17.5 in',
    treeWidth: pickItem(['N', 'M', 'MW', 'W'], horseIndex),
    notes: 'Routine check. Ridden in all three paces on both reins.',
    locations: curves.length > 0 ? tracedLocations : ['withers'],
    adjustments: [
      { kind: pickItem(ADJUSTMENT_KINDS, visitIndex), description: 'Routine adjustment.' },
    ],
    sheets: curves.length > 0 ? [{ angleRad: 0.01, curves }] : [],
  };
}

function createVisits(horseIndex, horseCount) {
  const longHistoryVisitCount = horseCount / 10;
  if (horseIndex === 0) {
    return Array.from({ length: longHistoryVisitCount }, (_, index) =>
      createVisit(0, index, longHistoryVisitCount, LOCATIONS),
    );
  }
  // The first horses give up one visit each, which keeps the mean at VISITS_PER_HORSE.
  const visitCount =
    VISITS_PER_HORSE - Number(horseIndex <= longHistoryVisitCount - VISITS_PER_HORSE);
  return Array.from({ length: visitCount }, (_, index) => {
    const isTraced = index >= visitCount - TRACED_VISITS_PER_HORSE;
    return createVisit(horseIndex, index, visitCount, isTraced ? ['withers'] : []);
  });
}

/**
 * Fills an empty store with `horseCount` horses and ten times as many visits. The horse
 * LONG_HISTORY_HORSE_ID has `horseCount / 10` visits with three tracings each. Photos have records
 * but no files, so they show as missing.
 */
export function seedLargePractice(services, { horseCount = 2000 } = {}) {
  return seedStore(services, () =>
    buildPracticeRecords({
      fitterProfile: SAMPLE_PRACTICE.fitterProfile,
      clients: Array.from({ length: horseCount / HORSES_PER_CLIENT }, (_, index) => ({
        id: `client-${index}`,
        name: `${pickItem(FORENAMES, index)} ${pickItem(SURNAMES, index / FORENAMES.length)}`,
      })),
      horses: Array.from({ length: horseCount }, (_, index) => ({
        id: `horse-${index}`,
        clientId: `client-${Math.floor(index / HORSES_PER_CLIENT)}`,
        name: index === 0 ? 'Admiral' : `${pickItem(PREFIXES, index)} ${pickItem(NAMES, index)}`,
        ageYears: 12 + (index % 14),
        visits: createVisits(index, horseCount),
      })),
    }),
  );
}
