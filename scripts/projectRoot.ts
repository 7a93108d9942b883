import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}
