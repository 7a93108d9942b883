import fc from 'fast-check';

import { classifyPastedNames, parsePastedNames } from './pastedNames';
import { arbitraryText, checkProperty } from '../../../__tests__/support/properties';
import { formatListShareText } from '../lists/shareText';
import { normalizeLine } from '../text/text';

describe('parsePastedNames', () => {
  it.each([
    '- Deli',
    '-Deli',
    '* Deli',
    '• Deli',
    '– Deli',
    '> Deli',
    '1. Deli',
    '1.Deli',
    '12) Deli',
    '(3) Deli',
    '4 - Deli',
    '1️⃣ Deli',
    'a) Deli',
    '- [ ] Deli',
    '☑️ Deli',
    '\uFEFF\t Deli\u00A0',
  ])('reads %j as Deli', line => {
    expect(parsePastedNames(line)).toEqual(['Deli']);
  });

  it.each([
    '7-Eleven',
    '5 Guys',
    '3.14 Pies',
    '+39 Trattoria',
    '#1 Chinese',
    '1789',
    'P.F. Chang’s',
  ])('keeps %s whole', name => {
    expect(parsePastedNames(name)).toEqual([name]);
  });

  it.each(['\n', '\r\n', '\r', '\u2028', '\n \n'])('splits lines at %j', lineBreak => {
    expect(parsePastedNames(`A${lineBreak}B${lineBreak}`)).toEqual(['A', 'B']);
  });

  it('skips headings, rules and empty bullets', () => {
    expect(parsePastedNames('Lunch ideas:\n---\nDeli\n•\n2.')).toEqual(['Deli']);
  });

  it('reads any shared list back with the same names', () => {
    const arbitraryName = arbitraryText.map(normalizeLine).filter(name => name !== '');

    checkProperty(arbitraryName, fc.array(arbitraryName), (listName, names) => {
      const text = formatListShareText({ name: listName, entries: names.map(name => ({ name })) });

      expect(parsePastedNames(text)).toEqual(names);
    });
  });
});

describe('classifyPastedNames', () => {
  function getStatuses(names, existingNames) {
    return classifyPastedNames(names, existingNames).map(({ status }) => status);
  }

  it('marks names that repeat the list or each other', () => {
    expect(getStatuses(['CAFE', 'Moms', 'Mom’s'], ['Café'])).toEqual([
      'duplicate',
      'new',
      'duplicate',
    ]);
  });

  it('does not count a name that is too long toward the limit', () => {
    const statuses = getStatuses(['a'.repeat(61), 'A', 'B'], Array(29).fill('Deli'));

    expect(statuses).toEqual(['tooLong', 'new', 'listFull']);
  });
});
