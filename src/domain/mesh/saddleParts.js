/** By part id: the camera angles that show the part, and the parts that cover it. */
export const SADDLE_PARTS = {
  pommel: { angles: { yaw: -0.85, pitch: 0.35 } },
  cantle: { angles: { yaw: 0.6, pitch: 0.25 } },
  seat: { angles: { yaw: -0.35, pitch: 0.65 } },
  skirts: { angles: { yaw: -0.2, pitch: 0.3 } },
  flaps: { angles: { yaw: -0.1, pitch: 0.12 } },
  kneeRolls: { angles: { yaw: -0.6, pitch: 0.15 } },
  panels: {
    angles: { yaw: 0.45, pitch: 0.15 },
    coveringPartIds: ['skirts', 'flaps', 'kneeRolls', 'billets', 'stirrups'],
  },
  billets: {
    angles: { yaw: 0.15, pitch: 0.12 },
    coveringPartIds: ['skirts', 'flaps', 'kneeRolls', 'stirrups'],
  },
  stirrups: { angles: { yaw: -0.3, pitch: 0.08 } },
};

export const SADDLE_PART_IDS = Object.keys(SADDLE_PARTS);

/** Returns every part if `isTransparent`, otherwise those that would hide the selected part. */
export function getTranslucentPartIds(selectedPartId, isTransparent) {
  return isTransparent ? SADDLE_PART_IDS : (SADDLE_PARTS[selectedPartId]?.coveringPartIds ?? []);
}
