import { readList } from './readList';
import { readNames, readPlaces } from '../../../__tests__/support/listReading';

describe('several names on a line', () => {
  it.each([
    "Taco Norte, Green Bowl, Joe's Pizza",
    "Taco Norte,Green Bowl,Joe's Pizza",
    "Taco Norte; Green Bowl; Joe's Pizza",
    "Taco Norte, Green Bowl, and Joe's Pizza.",
    "Taco Norte, Green Bowl or Joe's Pizza?",
    "Options: Taco Norte, Green Bowl or Joe's Pizza",
    "How about Taco Norte or Green Bowl or Joe's Pizza?",
    "We could do Taco Norte, Green Bowl or Joe's Pizza",
    "Downtown: Taco Norte, Green Bowl, Joe's Pizza",
    "Taco Norte,\nGreen Bowl,\nJoe's Pizza,",
    "Taco Norte, Green Bowl\nJoe's Pizza",
  ])('reads three places from %j', text => {
    expect(readNames(text)).toEqual(['Taco Norte', 'Green Bowl', "Joe's Pizza"]);
  });

  it('splits a line of over 60 characters', () => {
    const names = [
      'Taco Norte Cantina',
      'The Green Bowl of Boston',
      "Joe's Famous Brick Oven Pizza",
    ];

    expect(readNames(names.join(', '))).toEqual(names);
  });

  it('does not read a name that starts with a number as an address', () => {
    expect(readNames('Pho 88, 5 Guys, 7-Eleven')).toEqual(['Pho 88', '5 Guys', '7-Eleven']);
  });

  it('keeps each note with its place', () => {
    expect(readPlaces('Pho 88 (cheap, fast), Green Bowl - slow, but good')).toEqual([
      { name: 'Pho 88', notes: 'cheap, fast' },
      { name: 'Green Bowl', notes: 'slow, but good' },
    ]);
  });

  it.each([
    ['• Eat, Drink & Be Merry\n• Pho 88', ['Eat, Drink & Be Merry', 'Pho 88']],
    ['• Eat, Drink\n• Salt, Fat', ['Eat, Drink', 'Salt, Fat']],
  ])('reads each marked line of %j as one place', (text, expectedNames) => {
    expect(readNames(text)).toEqual(expectedNames);
  });
});

describe('one name on a line', () => {
  it.each([
    '👉 Pho 88',
    '📍Pho 88',
    '1- Pho 88',
    '2.) Pho 88',
    '*Pho 88*',
    '[7:42 PM] Sam: Pho 88',
    '[1/8/27, 7:42:10 PM] Sam Lee: Pho 88',
    '1/8/27, 19:42 - Sam: Pho 88',
    '1. [Pho 88](https://example.com)',
    '- **[Pho 88](https://example.com/a_(b))**',
    '-Pho 88',
    '* Pho 88',
    '– Pho 88',
    '> Pho 88',
    '•\tPho 88',
    '1.Pho 88',
    '(3) Pho 88',
    '4 - Pho 88',
    '1️⃣ Pho 88',
    'a) Pho 88',
    '- [ ] Pho 88',
    '☑️ Pho 88',
    '\uFEFF\t Pho 88\u00A0',
  ])('reads %j as Pho 88', text => {
    expect(readPlaces(text)).toEqual([{ name: 'Pho 88' }]);
  });

  it.each([
    '7-Eleven',
    '5 Guys',
    '+39 Trattoria',
    'Salt & Straw',
    'Bread and Butter',
    'Sink or Swim',
    '3.14 Pies',
    '1,000 Degrees',
    '#1 Chinese',
    '1789',
    '10 Main St Cafe',
    'Chick-fil-A',
    'P.F. Chang’s',
    'M*A*S*H Diner',
    'Wow Bao!',
    'مطعم الشام',
  ])('keeps %s unchanged', name => {
    expect(readPlaces(name)).toEqual([{ name }]);
  });

  it.each(['\n', '\r\n', '\r', '\u2028', '\n \n'])('splits lines at %j', lineBreak => {
    expect(readNames(`Pho 88${lineBreak}Deli${lineBreak}`)).toEqual(['Pho 88', 'Deli']);
  });

  it('shortens a name to the 60 characters that the form accepts', () => {
    expect(readNames('a'.repeat(61))).toEqual([`${'a'.repeat(59)}…`]);
  });
});

describe('notes and addresses', () => {
  const longNote = 'great broth but slow, so we should book a week ahead if we go';

  it.each([
    [`- Pho 88 - ${longNote}`, longNote],
    ['* Pho 88 (cash only)', 'cash only'],
    ['Pho 88 (cash only - no cards)', 'cash only - no cards'],
    ['Pho 88 — is it open?', 'is it open?'],
    ['**Pho 88:** great broth, slow', 'great broth, slow'],
    ['- Pho 88\n  - spring rolls\n  - Get the broth, large', 'spring rolls\nGet the broth, large'],
    ['1. **Pho 88**\nGreat broth, lively room.', 'Great broth, lively room.'],
    ['Pho 88\nNote: cash only', 'cash only'],
    ['Pho 88\n(617) 555-0100', '(617) 555-0100'],
  ])('reads the note of %j', (text, notes) => {
    expect(readPlaces(text)).toEqual([{ name: 'Pho 88', notes }]);
  });

  it.each([
    ['Taco Norte, 5 Elm St, Boston, MA', '5 Elm St, Boston, MA'],
    ['• Taco Norte at 5 Elm St #2', '5 Elm St #2'],
    ['Taco Norte - 5 Elm Street', '5 Elm Street'],
    ['Taco Norte (5 Elm St)', '5 Elm St'],
    ['Taco Norte, Boston, MA 02110', 'Boston, MA 02110'],
    ['Taco Norte\n5 Elm St, Boston, MA', '5 Elm St, Boston, MA'],
    ['Taco Norte\n5 Elm St\nBoston, MA 02110\nUSA', '5 Elm St, Boston, MA 02110, USA'],
    ['### Taco Norte\n\n- **Address:** Third floor', 'Third floor'],
  ])('reads the address of %j', (text, address) => {
    expect(readPlaces(text)).toEqual([{ name: 'Taco Norte', address }]);
  });

  it('does not read lines with addresses as a spreadsheet', () => {
    expect(readPlaces('Taco Norte, 5 Elm St, Boston, MA\nDeli, 7 Oak Ave, Salem, MA')).toEqual([
      { name: 'Taco Norte', address: '5 Elm St, Boston, MA' },
      { name: 'Deli', address: '7 Oak Ave, Salem, MA' },
    ]);
  });
});

describe('lines that name no place', () => {
  it.each([
    ['# Restaurants\nPho 88', 'Restaurants', 'heading'],
    ['**Fancy:**\nPho 88', 'Fancy', 'heading'],
    ['Near work\n- Pho 88', 'Near work', 'heading'],
    ['Dinner ideas\nPho 88', 'Dinner ideas', 'heading'],
    ['Sent from my iPhone\nPho 88', 'Sent from my iPhone', 'sentence'],
    ['- Thai\n  - Pho 88', 'Thai', 'heading'],
    ['Where should we eat?\nPho 88', 'Where should we eat?', 'sentence'],
    ['😋😋\nPho 88', '😋😋', 'sentence'],
    ['lmk!\nPho 88', 'lmk!', 'sentence'],
    ['Hey all, we have a few ideas.\nPho 88', 'Hey all, we have a few ideas.', 'sentence'],
  ])('leaves out the first line of %j', (text, name, nonPlaceKind) => {
    expect(readList(text).places).toMatchObject([
      { name, nonPlaceKind },
      { name: 'Pho 88', nonPlaceKind: null },
    ]);
  });

  it('keeps the last of several plain lines above a marked one', () => {
    expect(readNames('Pho 88\nDeli\n🌮 Taco Norte')).toEqual(['Pho 88', 'Deli', 'Taco Norte']);
  });

  it.each([
    ['- North End\n  - Green Bowl - good soup', 'Green Bowl'],
    ['- north end\n  - green bowl', 'green bowl'],
    ['- North End:\n  - green bowl', 'green bowl'],
  ])('keeps the nested place of %j', (text, expectedName) => {
    expect(readNames(text)).toContain(expectedName);
  });

  it('keeps a plain line below marked ones', () => {
    expect(readNames('- Pho 88\nDeli')).toEqual(['Pho 88', 'Deli']);
  });

  it('drops dividers and empty bullets', () => {
    expect(readList('---\nDeli\n•\n2.').places).toMatchObject([{ name: 'Deli' }]);
  });
});
