import { readList } from './readList';
import { readNames, readPlaces } from '../../../__tests__/support/listReading';

const PLACE_URL = 'https://www.google.com/maps/place/Taco+Norte/data=!4m2!3m1!1s0x1:0x2';

describe('a Google Takeout list', () => {
  it.each([
    `Title,Note,URL,Comment\nTaco Norte,Cash only,${PLACE_URL},`,
    `Title,Note,URL,Tags,Comment\n,,,,\nTaco Norte,Cash only,${PLACE_URL},,`,
    `Cheap, good places\n\nTitle,Note,URL,Comment\nTaco Norte,Cash only,${PLACE_URL},`,
    `Titel,Notiz,URL\nTaco Norte,Cash only,${PLACE_URL}`,
    `タイトル,メモ,URL,コメント\nTaco Norte,Cash only,${PLACE_URL},`,
  ])('reads the title and the note of %j', text => {
    expect(readPlaces(text)).toEqual([{ name: 'Taco Norte', notes: 'Cash only' }]);
  });

  it('reads a title with a comma and a note of several lines', () => {
    expect(readPlaces(`Title,Note,URL\r\n"Eat, Drink","Book\r\nahead",${PLACE_URL}`)).toEqual([
      { name: 'Eat, Drink', notes: 'Book\nahead' },
    ]);
  });

  it('takes an empty title from the link', () => {
    expect(readNames(`Title,Note,URL\n,,${PLACE_URL}`)).toEqual(['Taco Norte']);
  });

  it('leaves out a nameless pin, with the coordinates of its link', () => {
    const text = 'Title,Note,URL\n,,"https://www.google.com/maps/search/42.36,-71.06"';

    expect(readList(text).places).toMatchObject([
      { nonPlaceKind: 'namelessRecord', coordinates: { latitude: 42.36, longitude: -71.06 } },
    ]);
  });
});

describe('a table with a clear name column', () => {
  it.each([
    'Name,Visited\nPho 88,often\nDeli,never',
    '\uFEFFName;Visited\nPho 88;often\nDeli;never',
    'Name\tVisited\nPho 88\toften\nDeli\tnever',
    'Visited, Name\n"often, gladly", "Pho 88"\nnever, Deli',
    'Name, Visited\nPho 88,"often, gladly"\nDeli, never',
    '```csv\nName,Visited\nPho 88,often\nDeli,never\n```\n',
    'Visited,Restaurant Name\noften,Pho 88\nnever,Deli',
    'Lunch list,\n,\nName,Visited\nPho 88,often\n\nDeli,never',
    'Name,Visited\nPho 88,often\nName,Visited\nDeli,never',
    'Name,Cost\nPho 88,20\nDeli,10\nTotal,30',
    'Ravintola;Arvosana\nPho 88;4,5\nDeli;3',
    'Pho 88,4.5\nDeli,3',
    '1\tPho 88\tVietnamese\n2\tDeli\tSandwiches',
    '| Name | Visited |\n|---|---|\n| Pho 88 | Mo, Tu |\n| **Deli** | Sa, Su |',
    'Who | Restaurant\n:-- | --:\nSam | [Pho 88](https://example.com)\nKim | Deli',
    '# Lunch\n\n| # | Spot |\n|-|-|\n| 1 | Pho 88 |\n\n- Deli',
  ])('reads the names of %j', text => {
    expect(readNames(text)).toEqual(['Pho 88', 'Deli']);
  });

  it('reads one column with a header and quotes', () => {
    expect(readNames('Restaurant\nPho 88\n"Joe ""The Pie"" Pizza"')).toEqual([
      'Pho 88',
      'Joe "The Pie" Pizza',
    ]);
  });

  it('reads the other fields by their headers', () => {
    const text =
      'Name;Cuisine;Address;City;Lat;Lng;Notes\nPho 88;Thai;5 Elm St;Boston;42,36;-71,06;Slow';

    expect(readPlaces(text)).toEqual([
      {
        name: 'Pho 88',
        category: 'Thai',
        address: '5 Elm St, Boston',
        notes: 'Slow',
        coordinates: { latitude: 42.36, longitude: -71.06 },
      },
    ]);
  });

  it('reports a quote that would swallow the rows after it', () => {
    expect(readList('Name,Note\n"Pho 88,slow\nDeli,fast').failure).toBe('unclosedQuote');
  });
});

describe('a table with an unclear name column', () => {
  const text = 'Vietnamese,Pho 88,4\nSandwiches,Deli,5';

  it('offers the columns of text', () => {
    expect(readList(text)).toEqual({
      status: 'needsNameColumn',
      columns: [
        { index: 0, examples: ['Vietnamese', 'Sandwiches'] },
        { index: 1, examples: ['Pho 88', 'Deli'] },
      ],
    });
  });

  it('reads the chosen column', () => {
    expect(readNames(text, 1)).toEqual(['Pho 88', 'Deli']);
  });

  it('asks when two headers could mean the name', () => {
    expect(readList('Name,Restaurant\nSam,Pho 88').status).toBe('needsNameColumn');
  });

  it('does not read the value "Restaurant" in a first record as a header', () => {
    expect(readNames('Deli,Restaurant\nTaco Norte,Restaurant', 0)).toEqual(['Deli', 'Taco Norte']);
  });

  it('reads every cell as a place on request', () => {
    expect(readNames('A1, B1\nA2, B2', 'all')).toEqual(['A1', 'B1', 'A2', 'B2']);
  });
});
