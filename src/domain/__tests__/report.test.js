import { buildSymptomEntry } from '../../../test/builders';
import { buildFileName, getPageLayout, rankSymptoms } from '../report';

it.each([
  ['US', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('getPageLayout(%s) is %i by %i points', (regionCode, width, height) => {
  expect(getPageLayout(regionCode)).toMatchObject({ width, height });
});

it.each([
  ['Zoë Müller', 'Yarrow-Zoë-Müller-doses-2027-01-12.csv'],
  ['../Mum: 100%?', 'Yarrow-Mum-100-doses-2027-01-12.csv'],
  ['🙂', 'Yarrow-doses-2027-01-12.csv'],
])('buildFileName for the profile %j is %s', (profileName, expectedFileName) => {
  const parts = { profileName, subject: 'doses', date: '2027-01-12', extension: 'csv' };

  expect(buildFileName(parts)).toBe(expectedFileName);
});

describe('rankSymptoms', () => {
  it('puts the symptom with the most days first', () => {
    const entries = [
      buildSymptomEntry({ date: '2027-01-10', tags: ['Cough', 'Tired'] }),
      buildSymptomEntry({ date: '2027-01-11', tags: ['Tired'], severity: 4 }),
    ];

    expect(rankSymptoms(entries)).toEqual([
      { tag: 'Tired', dayCount: 2, maxSeverity: 4, lastDate: '2027-01-11' },
      { tag: 'Cough', dayCount: 1, maxSeverity: null, lastDate: '2027-01-10' },
    ]);
  });

  it('counts two spellings on one day as one day of one symptom', () => {
    const entries = [
      buildSymptomEntry({ tags: ['tired'] }),
      buildSymptomEntry({ tags: ['Tired'] }),
    ];

    expect(rankSymptoms(entries)).toMatchObject([{ tag: 'Tired', dayCount: 1 }]);
  });
});
