import {
  buildAdjustment,
  buildMeasurement,
  buildPhoto,
  buildTracing,
} from '../../../test/builders';
import {
  buildDatedTracing,
  buildFullComparison,
  buildFullVisit,
  buildNumberedText,
  buildReportContent,
} from '../../../test/reportFixtures';
import { i18n } from '../../i18n';
import { formatDate, formatLocation, joinDetails } from '../../i18n/format';
import { buildReportHtml } from './buildReportHtml';
import { planReport } from './planReport';

const measureText = (text, style) => text.length * style.size * 0.55;
const TEXT_FUNCTIONS = { t: i18n.t, formatDate, formatLocation, joinDetails, measureText };

const getPlan = records => planReport(buildReportContent(records), TEXT_FUNCTIONS);
const getHtml = records => buildReportHtml(getPlan(records), {});
const getPageTexts = records =>
  getPlan(records).pageSvgs.map(svg => svg.replace(/(<[^>]+>)+/g, ' '));
const getText = records => getPageTexts(records).join('');
const getComparisonText = (...overrides) =>
  getText({ visits: [], comparisons: [buildFullComparison(...overrides)] });

describe('section switches', () => {
  const records = {
    horse: { notes: 'Private remark' },
    visits: [
      buildFullVisit({
        notes: 'Visit remark',
        measurements: [buildMeasurement({ notes: 'Row remark' })],
        adjustments: [buildAdjustment({ description: 'Added wool' })],
        photos: [buildPhoto({ dataUri: 'data:image/jpeg;base64,AAAA' })],
      }),
    ],
    comparisons: [buildFullComparison({ observation: 'Observed remark' })],
  };

  test.each([
    ['includeNotes', 'Visit remark'],
    ['includeNotes', 'Row remark'],
    ['includeNotes', 'Observed remark'],
    ['includeAdjustments', 'Added wool'],
    ['includePhotos', 'data:image/jpeg'],
    ['includeTrueSizePages', 'Check bar'],
  ])('%s decides whether %j is in the HTML', (optionName, expected) => {
    expect(getHtml({ ...records, report: { [optionName]: true } })).toContain(expected);
    expect(getHtml({ ...records, report: { [optionName]: false } })).not.toContain(expected);
  });

  test('notes on the horse are never in the HTML', () => {
    expect(getHtml(records)).not.toContain('Private remark');
  });
});

test('markup in any text field is escaped', () => {
  const text = '<script>';
  const location = { location: 'other', locationLabel: text };
  const visit = buildFullVisit({
    saddleMake: text,
    notes: text,
    measurements: [buildMeasurement({ ...location, notes: text })],
    adjustments: [buildAdjustment({ description: text })],
    tracings: [buildTracing(location)],
  });
  const html = getHtml({
    report: { includeTrueSizePages: true },
    horse: { name: text, clientName: text, breed: text, colour: text },
    fitterProfile: { name: text, qualifications: text, contactDetails: text },
    visits: [visit],
    comparisons: [buildFullComparison({ observation: text })],
  });
  expect(html).not.toContain(text);
});

test('visits are printed newest first', () => {
  const visits = ['2025-03-01', '2026-11-02'].map(visitDate => buildFullVisit({ visitDate }));
  expect(getText({ visits })).toMatch(/2 Nov 2026.*1 Mar 2025/);
});

test('adjustments of several visits form one table, newest first', () => {
  const visits = [
    ['2026-11-02', '2026-11-02'],
    ['2026-03-01', '2026-12-24'],
  ].map(([visitDate, performedAt]) =>
    buildFullVisit({ visitDate, adjustments: [buildAdjustment({ performedAt })] }),
  );
  expect(getText({ visits })).toMatch(/Description 24 Dec 2026 Flocking .* 2 Nov 2026 Flocking/);
});

test('a table cell longer than a page continues under the repeated header', () => {
  const adjustments = [buildAdjustment({ description: buildNumberedText(6000) })];
  const pageTexts = getPageTexts({ visits: [buildFullVisit({ adjustments })] });
  expect(pageTexts[1]).toMatch(/Adjustment history \(continued\) Date Adjustment .* word\d+/);
});

describe('comparisons', () => {
  test('a comparable pair has its gaps and widths', () => {
    expect(getComparisonText()).toMatch(/10\.0 mm 10\.0 mm .* Change −10\.0 −10\.0 −20\.0/);
  });

  test.each(['overlay', 'side'])('a visual-only %s has the banner and no mm value', mode => {
    const text = getComparisonText({ mode }, { scaleLengthMm: null });
    expect(text).toContain('Visual Comparison Only The tracing of 8 Jan 2027 has no scale.');
    expect(text).not.toMatch(/\bmm\b|\d\.\d/);
  });

  test('three tracings list the gap of each to the baseline', () => {
    const { tracings } = buildFullComparison();
    const third = buildDatedTracing({ visitDate: '2027-06-01' });
    const text = getComparisonText({ tracings: [...tracings, third] });
    expect(text).toContain('8 Jan 2027 10.0 10.0 1 Jun 2027 0.0 0.0');
  });

  test('different methods are pointed out', () => {
    expect(getComparisonText({}, { method: 'wire' })).toContain('methods: Flexicurve, Wire.');
  });

  test('an edited tracing is pointed out', () => {
    expect(getComparisonText({ isTracingEdited: true })).toContain('Tracing edited since');
  });
});

describe('true-size pages', () => {
  const getSheetTexts = records =>
    getPageTexts({ report: { includeTrueSizePages: true }, ...records }).filter(text =>
      text.includes('TRUE SIZE'),
    );
  const toVisits = tracing => [buildFullVisit({ tracings: [tracing] })];

  test('a 400 mm contour takes three sheets that name their neighbours', () => {
    const sheetTexts = getSheetTexts({ visits: toVisits(buildTracing()) });
    expect(sheetTexts.map(text => text.match(/(?<=Joins sheet )\d/g))).toEqual([
      ['2'],
      ['1', '3'],
      ['2'],
    ]);
  });

  test('a tracing in both a visit and a comparison is printed once', () => {
    const comparison = buildFullComparison();
    const records = { visits: toVisits(comparison.tracings[0]), comparisons: [comparison] };
    expect(getSheetTexts(records)).toHaveLength(6);
  });

  test('an uncalibrated tracing has none', () => {
    expect(getSheetTexts({ visits: toVisits(buildTracing({ scaleLengthMm: null })) })).toEqual([]);
  });

  test('an implausibly large contour gets a notice', () => {
    const visits = toVisits(buildTracing({ scaleLengthMm: 2000 }));
    expect(getText({ visits, report: { includeTrueSizePages: true } })).toContain('too large');
  });
});
