/** The report's colours. They ignore the system theme and stay distinct in greyscale. */
export const printColors = {
  paper: '#FFFFFF',
  panel: '#F5F6F7',
  grid: '#E1E4E8',
  rule: '#D5D9DE',
  guide: '#8B929C',
  text: '#15181D',
  secondaryText: '#5C636E',
  accent: '#08734F',
  gap: '#A9DCC6',
  warning: '#8A5A00',
  warningPanel: '#FDF3DF',
  contours: ['#08734F', '#1D4FB8', '#9A3412', '#7A2E9E', '#15181D'],
};
