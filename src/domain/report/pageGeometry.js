// Every length in the report is in points unless its name gives another unit.
export const POINTS_PER_MM = 72 / 25.4;

const PAPER_DIMENSIONS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'VE'];

const SIDE_MARGIN = 44;
const CONTENT_TOP = 62;
const FOOTER_HEIGHT = 62;
// A page box as tall as the paper would spill onto a blank page if the web view rounded it up.
const BOX_CLEARANCE = 10;

export function getDefaultPaper(countryCode) {
  return LETTER_COUNTRIES.includes(countryCode) ? 'Letter' : 'A4';
}

export function getPageGeometry(paper) {
  const { width, height } = PAPER_DIMENSIONS[paper];
  return {
    width,
    height,
    boxHeight: height - BOX_CLEARANCE,
    contentLeft: SIDE_MARGIN,
    contentTop: CONTENT_TOP,
    contentWidth: width - 2 * SIDE_MARGIN,
    contentHeight: height - CONTENT_TOP - FOOTER_HEIGHT,
  };
}
