/** Guides lie over white paper as well as dark horses, so each has a light and a dark part. */
export const cameraColors = {
  frame: '#000000',
  guideLine: '#FFFFFFCC',
  guideOutline: '#00000073',
  guideBackground: '#0D0F12D9',
};
