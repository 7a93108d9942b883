import { mentionsTerminal } from './terminal';

describe('mentionsTerminal', () => {
  it.each([
    { branch: 'BOS Terminal B Gate 17' },
    { branch: 'SDF POST Security' },
    { website: 'https://example.com/logan-airport-terminal-e-447' },
  ])('is true for %j', tags => {
    expect(mentionsTerminal(tags)).toBe(true);
  });

  it.each([
    { branch: 'Reading Terminal Market', website: 'https://example.com/reading-terminal-market' },
    { branch: 'Terminal Tower' },
    { branch: 'Grand Central Terminal Gate 23' },
    { branch: 'Ferry Terminal A Gate 2' },
    { branch: 'Bus Terminal 2, Gate 5' },
    { branch: 'Cruise Terminal Pre-Security' },
    { 'addr:full': '5 Terminal Drive, Golden Gate' },
  ])('is false for %j', tags => {
    expect(mentionsTerminal(tags)).toBe(false);
  });
});
