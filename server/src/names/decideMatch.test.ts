import { decideMatch, getMatchCenter } from './decideMatch';

const COORDINATES = { latitude: 42.36, longitude: -71.06 };

const createRestaurant = (name, distanceMeters = 1_000, address = null) => ({
  name,
  distanceMeters,
  address,
});

describe('by name alone', () => {
  it.each([
    ['annas taqueria', "Anna's Taquería", 'matched'],
    ['Friendly Toast Restaurant', 'The Friendly Toast', 'matched'],
    ['🌮🌮', '🌮🌮', 'matched'],
    ['zuni', 'Zuni Café', 'matched'],
    ['state bird', 'State Bird Provisions', 'matched'],
    ['Home', 'Home Taste', 'ambiguous'],
    ['Neptune Oyster', 'Neptune', 'ambiguous'],
    ["Joe's Pizza", "Joe's Cafe", 'ambiguous'],
    ['Pho 88', 'Pho 89', 'ambiguous'],
    ['Pho 88', 'Green Bowl', 'unmatched'],
  ])('%j beside %j is %s', (name, restaurantName, expectedStatus) => {
    expect(decideMatch({ name }, [createRestaurant(restaurantName)]).status).toBe(expectedStatus);
  });

  it('matches the equal name beside a nearer similar one', () => {
    const toro = createRestaurant('Toro', 900);

    expect(decideMatch({ name: 'Toro' }, [createRestaurant('Taro', 100), toro])).toEqual({
      status: 'matched',
      results: [toro],
    });
  });

  it('matches the equal name beside a name that is only its first word', () => {
    const restaurants = [createRestaurant('Union Oyster House'), createRestaurant('Union')];

    expect(decideMatch({ name: 'union oyster house' }, restaurants)).toEqual({
      status: 'matched',
      results: [restaurants[0]],
    });
  });

  it('does not match a short form that another name contains', () => {
    const restaurants = [createRestaurant('Mexican Grill'), createRestaurant('Tenoch Mexican')];

    expect(decideMatch({ name: 'Mexican' }, restaurants).status).toBe('ambiguous');
  });

  it('offers the nearest 5 branches of a chain, even when one is at the center', () => {
    const branches = [0, 200, 300, 400, 500, 600].map(meters => createRestaurant('Subway', meters));

    expect(decideMatch({ name: 'Subway' }, branches)).toEqual({
      status: 'ambiguous',
      results: branches.slice(0, 5),
    });
  });

  it('counts a longer form of the name as another branch', () => {
    const branches = [createRestaurant('Tatte'), createRestaurant('Tatte Bakery & Cafe')];

    expect(decideMatch({ name: 'Tatte' }, branches).status).toBe('ambiguous');
  });
});

describe('with an address', () => {
  it.each([
    ['5 Elm St', '5 Elm Street, Boston, MA'],
    ['5 N. Elm St #2, Boston', '5 North Elm Street'],
    ['655 Mass Ave', '655 Massachusetts Avenue'],
    ['12 Elm St', '12-14 Elm Street'],
    ['5 North St', '5 North Street'],
    ['12205 Elm St', '12205 Elm Street, Louisville, KY 40245'],
  ])('chooses the branch for %j at %j', (address, branchAddress) => {
    const branch = createRestaurant('Subway', 900, branchAddress);
    const branches = [createRestaurant('Subway', 100, '5 Oak Street'), branch];

    expect(decideMatch({ name: 'Subway', address }, branches)).toEqual({
      status: 'matched',
      results: [branch],
    });
  });

  it.each([
    ['5 Elm St', '7 Elm Street'],
    ['5 E Elm St', '5 West Elm Street'],
    ['5 Elm St, Malden, MA 02148', '5 Elm Street, Medford, MA 02155'],
    ['5 Elm St', null],
    ['Chicago', '5 Elm Street, Boston'],
  ])('does not match %j to the only equal name, at %j', (address, branchAddress) => {
    const branch = createRestaurant('Subway', 900, branchAddress);

    expect(decideMatch({ name: 'Subway', address }, [branch]).status).toBe('ambiguous');
  });

  it('does not match another name at the address', () => {
    const successor = createRestaurant('Green Bowl', 900, '5 Elm Street');

    expect(decideMatch({ name: 'Subway', address: '5 Elm St' }, [successor]).status).toBe(
      'unmatched',
    );
  });
});

describe('with coordinates', () => {
  const item = { name: 'Tatte', ...COORDINATES };

  it('matches the record at that point, although another branch is next door', () => {
    const branches = [createRestaurant('Tatte', 0), createRestaurant('Tatte', 20)];

    expect(decideMatch(item, branches)).toEqual({ status: 'matched', results: [branches[0]] });
  });

  it('matches a longer form of the name within 100 m', () => {
    const branches = [createRestaurant('Tatte Bakery', 60), createRestaurant('Tatte', 900)];

    expect(decideMatch(item, branches)).toEqual({ status: 'matched', results: [branches[0]] });
  });

  it('does not choose between two branches within 100 m', () => {
    const branches = [createRestaurant('Tatte', 30), createRestaurant('Tatte', 40)];

    expect(decideMatch(item, branches).status).toBe('ambiguous');
  });

  it('does not match the only equal name farther away', () => {
    expect(decideMatch(item, [createRestaurant('Tatte', 900)]).status).toBe('ambiguous');
  });
});

describe('getMatchCenter', () => {
  it.each([
    [
      { latitude: 0, longitude: 0 },
      { latitude: 0, longitude: 0 },
    ],
    [{ latitude: 10 }, COORDINATES],
  ])('for an item with %j returns %j', (fields, expectedCenter) => {
    expect(getMatchCenter({ name: 'Tatte', ...fields }, COORDINATES)).toEqual(expectedCenter);
  });
});
