import { darkColors } from './colors';

/** The backdrop, ground shadow and selection of the 3D viewer, which is dark in both themes. */
export const studioColors = {
  backdropStops: ['#454C58', '#3F4652', '#333944', '#23272F', '#14171B', darkColors.background],
  shadowStops: ['#00000080', '#00000050', '#00000000'],
  highlight: '#3FC58C',
};
