import { listSuggestedTags, parseTags } from '../symptomTags';

describe('parseTags', () => {
  it.each([
    ['  sore   throat ', ['sore throat']],
    ['itchy, cramp,', ['itchy', 'cramp']],
    ['HEADACHE', ['Headache']],
    ['Fever 38,5', ['Fever 38,5']],
    [' , ', []],
  ])('parses %j', (text, expectedTags) => {
    expect(parseTags(text, ['Headache'])).toEqual(expectedTags);
  });
});

describe('listSuggestedTags', () => {
  it('lists recent tags before the common ones, each once', () => {
    const tags = listSuggestedTags([{ tags: ['Earache', 'headache'] }, { tags: ['earache'] }]);

    expect(tags.slice(0, 3)).toEqual(['Earache', 'headache', 'Tired']);
  });

  it('lists at most eight recent tags', () => {
    const tags = listSuggestedTags([{ tags: [...'abcdefghij'] }]);

    expect(tags.slice(7, 9)).toEqual(['h', 'Headache']);
  });
});
