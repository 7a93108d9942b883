import concurrently from 'concurrently';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

console.log(`Preview: http://localhost:${PREVIEW_PORT} (the first load takes about a minute)`);
console.log(`Metro: http://localhost:${METRO_PORT}`);

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx dev/api.ts' },
    { name: 'metro', command: `react-native start --port ${METRO_PORT} --no-interactive` },
    { name: 'preview', command: `npm run --silent serve:preview -- --port ${PREVIEW_PORT}` },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
