import { darkColors } from './colors';

/** The backdrop, ground shadow and selection of the 3D viewer, which is dark in both themes. */
export const studioColors = {
  backdropStops: ['#454C58', '#2A2F38', darkColors.background],
  shadowStops: ['#00000080', '#00000050', '#00000000'],
  highlight: '#3FC58C',
};
