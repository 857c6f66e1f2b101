const ALBION = { saddleMake: 'Albion', saddleModel: 'K2', saddleSize: '17.5 in' };

const createCurves = (locations, shape) => locations.map(location => ({ location, ...shape }));
const ALL_LOCATIONS = ['withers', '2in_behind_withers', 'last_rib'];
const JANUARY_SHAPE = { leftGain: 0.058, rightGain: 0.012, hollowMm: -1 };

/** The horse with the longest history. Her back widens, the left side catching up last. */
export const BRAMBLE = {
  id: 'bramble',
  clientId: 'harriet-cole',
  name: 'Bramble',
  breed: 'Irish Sport Horse',
  ageYears: 9,
  colour: 'Bay',
  notes: 'Events at BE100. Cold-backed when first girthed, and stands best in the wash bay.',
  visits: [
    {
      visitDate: '2025-09-18',
      saddleMake: 'Ideal',
      saddleModel: 'Grandee',
      saddleSize: '17 in',
      treeWidth: 'NM',
      notes:
        'First visit. Back in work after six months off. Came with her previous owner’s saddle.',
      adjustments: [{ kind: 'shim', description: 'Front shims, 5 mm each side, as a stopgap.' }],
      sheets: [
        {
          angleRad: -0.018,
          curves: [
            { location: 'withers', leftGain: -0.08, rightGain: -0.06, hollowMm: 6 },
            { location: 'last_rib', leftGain: -0.05, rightGain: -0.04, isUncalibrated: true },
          ],
        },
      ],
    },
    {
      visitDate: '2026-02-20',
      ...ALBION,
      treeWidth: 'NM',
      notes: 'New saddle tried and ridden in all three paces. Recheck in early summer.',
      adjustments: [{ kind: 'flocking', description: 'First flocking of the new panel.' }],
      sheets: [
        {
          angleRad: 0.012,
          curves: createCurves(ALL_LOCATIONS, { leftGain: -0.045, rightGain: -0.03, hollowMm: 4 }),
        },
      ],
    },
    {
      visitDate: '2026-07-12',
      ...ALBION,
      treeWidth: 'M',
      notes: 'Competing regularly. Harriet feels the saddle drift left on the right rein.',
      adjustments: [{ kind: 'gullet', description: 'Tree widened from narrow-medium to medium.' }],
      sheets: [{ angleRad: 0.021, curves: createCurves(ALL_LOCATIONS, { hollowMm: 1.5 }) }],
    },
    {
      visitDate: '2027-01-08',
      ...ALBION,
      treeWidth: 'MW',
      notes:
        'Ridden in walk, trot and canter on both reins. Fuller behind the left shoulder than in July, and Harriet reports no drift since the autumn.\n\nNext check in six months.',
      measurementDetails: {
        withers: { valueMm: 306, notes: 'Standing square on the yard concrete.' },
      },
      adjustments: [
        {
          kind: 'flocking',
          description: 'Eased the front third on the left and levelled the rear.',
        },
        { kind: 'shim', description: 'Removed the 3 mm left front shim.' },
      ],
      sheets: createCurves(ALL_LOCATIONS, JANUARY_SHAPE).map((curve, index) => ({
        angleRad: [-0.014, 0.009, 0.017][index],
        curves: [curve],
      })),
    },
  ],
  comparisons: [
    {
      id: 'bramble-withers-comparison',
      tracingIds: ['bramble-2026-07-12-withers', 'bramble-2027-01-08-withers'],
      observation: 'Wider on the left below the shoulder. The right side has changed very little.',
    },
    {
      id: 'bramble-last-rib-comparison',
      tracingIds: ['bramble-2025-09-18-last_rib', 'bramble-2027-01-08-last_rib'],
      mode: 'side',
      observation: 'The first tracing has no scale, so this shows shape only.',
    },
  ],
};
