import { getSegmentColors } from './segmentColors';

it.each(Array.from({ length: 29 }, (_, index) => index + 2))(
  'gives adjacent segments different colors on a wheel of %i',
  count => {
    const fills = Array.from({ length: count }, (_, index) => getSegmentColors(index, count).fill);

    expect(fills.filter((fill, index) => fill === fills.at(index - 1))).toEqual([]);
  },
);
