export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
