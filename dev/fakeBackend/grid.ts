import { type Coordinates, RADIANS_PER_DEGREE } from '@noshwheel/contract';

// The globe is divided into rows of equal height, and each row into roughly square cells.
// A cell's side is about 4.4 km, so any two points in one cell are less than 5 miles apart.
const ROW_COUNT = 4_500;
const ROW_HEIGHT_DEGREES = 180 / ROW_COUNT;
const MIN_METERS_PER_DEGREE = 110_500;

/** Row 0 touches the south pole, and column 0 starts at longitude -180. */
export interface Cell {
  row: number;
  column: number;
}

function getRow(latitude: number): number {
  return Math.min(Math.max(Math.floor((latitude + 90) / ROW_HEIGHT_DEGREES), 0), ROW_COUNT - 1);
}

function getColumnCount(row: number): number {
  const latitude = (row + 0.5) * ROW_HEIGHT_DEGREES - 90;
  return Math.ceil((360 * Math.cos(latitude * RADIANS_PER_DEGREE)) / ROW_HEIGHT_DEGREES);
}

/** Returns the largest longitude difference between a circle's center and its points. */
function calculateLongitudeExtent(latitude: number, radiusDegrees: number): number {
  const sine =
    Math.sin(radiusDegrees * RADIANS_PER_DEGREE) / Math.cos(latitude * RADIANS_PER_DEGREE);
  const containsPole = sine >= 1;
  return containsPole ? 180 : Math.asin(sine) / RADIANS_PER_DEGREE;
}

export function isValidCell({ row, column }: Cell): boolean {
  return row < ROW_COUNT && column < getColumnCount(row);
}

/** Both fractions are in [0, 1), measured from the cell's southwest corner. */
export function getPointInCell(
  cell: Cell,
  northFraction: number,
  eastFraction: number,
): Coordinates {
  const latitude = (cell.row + northFraction) * ROW_HEIGHT_DEGREES - 90;
  const longitude = ((cell.column + eastFraction) * 360) / getColumnCount(cell.row) - 180;
  return { latitude: Number(latitude.toFixed(6)), longitude: Number(longitude.toFixed(6)) };
}

/** Lists the cells that overlap the bounding box of a circle. */
export function listCellsNear(center: Coordinates, radiusMeters: number): Cell[] {
  const radiusDegrees = radiusMeters / MIN_METERS_PER_DEGREE;
  const longitudeExtent = calculateLongitudeExtent(center.latitude, radiusDegrees);
  const westFraction = (center.longitude - longitudeExtent + 180) / 360;
  const eastFraction = (center.longitude + longitudeExtent + 180) / 360;
  const lastRow = getRow(center.latitude + radiusDegrees);

  const cells: Cell[] = [];
  for (let row = getRow(center.latitude - radiusDegrees); row <= lastRow; row += 1) {
    const columnCount = getColumnCount(row);
    const firstColumn = Math.floor(westFraction * columnCount);
    const lastColumn = Math.min(
      Math.floor(eastFraction * columnCount),
      firstColumn + columnCount - 1,
    );
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      // Wraps around the antimeridian.
      cells.push({ row, column: (column + columnCount) % columnCount });
    }
  }
  return cells;
}
