/** Colours are sRGB in 0..1. */
export const MATERIALS = {
  bayCoat: { color: [0.56, 0.32, 0.19], gloss: 0.7 },
  whiteCoat: { color: [0.8, 0.77, 0.72], gloss: 0.2 },
  hair: { color: [0.12, 0.09, 0.08], gloss: 0.55 },
  eye: { color: [0.06, 0.04, 0.03], gloss: 1 },
  hoof: { color: [0.33, 0.3, 0.27], gloss: 0.5 },
  seatLeather: { color: [0.37, 0.225, 0.15], gloss: 0.75 },
  flapLeather: { color: [0.3, 0.175, 0.12], gloss: 0.8 },
  panelLeather: { color: [0.24, 0.155, 0.12], gloss: 0.55 },
  strapLeather: { color: [0.2, 0.12, 0.085], gloss: 0.55 },
  thread: { color: [0.72, 0.6, 0.44], gloss: 0.1 },
  hole: { color: [0.03, 0.02, 0.02], gloss: 0 },
  steel: { color: [0.86, 0.88, 0.92], gloss: 0.9, metalness: 1 },
};
