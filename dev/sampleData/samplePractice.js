// Invented people and horses. See buildPracticeRecords.js for how these expand into records.
import { BRAMBLE } from './bramble';

const FITTER_PROFILE = {
  name: 'Rowan Hale Saddle Fitting',
  qualifications: 'Qualified Saddle Fitter',
  contactDetails: 'The Old Forge, Ashcombe\n07700 900142 · rowan@example.com',
};

const CLIENTS = [
  {
    id: 'harriet-cole',
    name: 'Harriet Cole',
    contactNotes: '07700 900318\nharriet@example.com',
    notes: 'Yard is the second gate past the church. Mornings suit best.',
  },
  { id: 'priya-nair', name: 'Priya Nair', contactNotes: '07700 900564' },
  { id: 'oakfield-livery', name: 'Oakfield Livery', contactNotes: 'Ask for Megan: 07700 900771' },
  { id: 'tom-ashby', name: 'Tom Ashby', contactNotes: 'tom@example.com' },
  { id: 'sian-obrien', name: 'Siân O’Brien', notes: 'Looking for a new horse in the spring.' },
];

const createWithersSheet = (angleRad, shape) => ({
  angleRad,
  curves: [{ location: 'withers', ...shape }],
});

const OTHER_HORSES = [
  {
    id: 'captain-jack',
    clientId: 'priya-nair',
    name: 'Captain Jack',
    breed: 'Welsh Cob',
    ageYears: 12,
    colour: 'Black',
    visits: [
      {
        visitDate: '2027-01-08',
        saddleMake: 'Thorowgood',
        saddleModel: 'T8 Cob',
        saddleSize: '17 in',
        treeWidth: 'XW',
        method: 'wire',
        adjustments: [
          { kind: 'gullet', description: 'Changed the gullet bar from wide to extra wide.' },
        ],
        sheets: [
          createWithersSheet(0.015, { leftGain: 0.5, rightGain: 0.52, hollowMm: -7 }),
          { angleRad: -0.011, curves: [{ location: 'mid_back', leftGain: 0.1, isUntraced: true }] },
        ],
      },
    ],
  },
  {
    id: 'dulcie',
    clientId: 'oakfield-livery',
    name: 'Dulcie',
    breed: 'Connemara',
    ageYears: 15,
    colour: 'Dun',
    visits: [
      {
        visitDate: '2026-12-14',
        saddleMake: 'Kent & Masters',
        saddleModel: 'Pony GP',
        saddleSize: '16.5 in',
        treeWidth: 'W',
        notes: 'Used by several riders in the school.',
        sheets: [createWithersSheet(-0.02, { leftGain: 0.24, rightGain: 0.2, hollowMm: -3 })],
      },
    ],
  },
  {
    id: 'eclair',
    clientId: 'tom-ashby',
    name: 'Éclair',
    breed: 'Selle Français',
    ageYears: 5,
    colour: 'Chestnut',
  },
  {
    id: 'fergus',
    clientId: 'harriet-cole',
    name: 'Fergus',
    breed: 'Thoroughbred',
    ageYears: 18,
    colour: 'Grey',
    visits: [
      {
        visitDate: '2026-11-02',
        saddleMake: 'Fairfax',
        saddleModel: 'Classic Dressage',
        saddleSize: '17.5 in',
        treeWidth: 'N',
        adjustments: [{ kind: 'panel', description: 'Deeper front gussets fitted.' }],
        sheets: [createWithersSheet(0.008, { leftGain: -0.03, rightGain: -0.02, hollowMm: 16 })],
      },
    ],
  },
  {
    id: 'long-name',
    clientId: 'oakfield-livery',
    name: 'Kingsmead Midsummer Night’s Dream of Upper Ashcombe the Second, known on the yard as Puck',
    breed: 'Dutch Warmblood × Irish Draught',
    ageYears: 7,
    colour: 'Tricoloured skewbald',
    visits: [
      {
        visitDate: '2026-10-05',
        saddleMake: 'Bespoke Saddlery of Upper Ashcombe',
        saddleModel: 'Monoflap Cross-Country Special with extended forward blocks',
        saddleSize: '18 in',
        treeWidth: 'MW',
        notes: 'Would not stand for a tracing. Try again after the clip.',
      },
    ],
  },
  { id: 'pip', name: 'Pip', breed: 'Shetland', colour: 'Piebald' },
];

export const SAMPLE_PRACTICE = {
  fitterProfile: FITTER_PROFILE,
  clients: CLIENTS,
  horses: [BRAMBLE, ...OTHER_HORSES],
};
