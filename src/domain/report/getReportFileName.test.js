import { i18n } from '../../i18n';
import { getReportFileName } from './getReportFileName';

test.each([
  ['Éclair', 'Éclair saddle fitting report 2027-01-08.pdf'],
  ['../100% "Jack"', '100 Jack saddle fitting report 2027-01-08.pdf'],
  ['???', 'saddle fitting report 2027-01-08.pdf'],
])('the horse %j gives %j', (name, expected) => {
  expect(getReportFileName(i18n.t, { horse: { name }, reportDate: '2027-01-08' })).toBe(expected);
});
