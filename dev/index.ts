import concurrently from 'concurrently';

console.log('Preview: http://localhost:8082 (the first load builds for up to a minute)');
console.log('Metro: http://localhost:8081');

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx dev/api.ts' },
    { name: 'metro', command: 'react-native start --port 8081 --no-interactive' },
    { name: 'preview', command: 'npm run --silent preview' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
