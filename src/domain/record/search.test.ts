import {TERMS} from '../taxonomy/terms';
import {parseSearch} from './search';

test.each(['en', 'es'])('every word of a %s label with a long word matches its term', language => {
  const terms = TERMS.filter(({label}) => /\S{3}/.test(label[language]));

  const unmatchedTerms = terms.filter(({code, label}) =>
    parseSearch(label[language]).words.some(word => !word.labelCodes.includes(code)),
  );

  expect(unmatchedTerms).toEqual([]);
});

test('a short word matches no label on its own', () => {
  expect(parseSearch('de').words).toMatchObject([{labelCodes: []}]);
});

test('the first whole number is the sequence number', () => {
  expect(parseSearch('h:3 12 1980').sequenceNumber).toBe(12);
});
