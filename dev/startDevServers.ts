import concurrently from 'concurrently';

const env = { EXPO_NO_TELEMETRY: '1' };

console.log('Phone:   scan the QR code below (Metro at http://localhost:8081)');
console.log('Browser: http://localhost:8082\n');

// Only the phone's server gets the terminal, which it needs for the QR code and its key commands.
const { result } = concurrently(
  [
    { name: 'phone', command: 'npm start --silent -w @tambour/mobile', env, raw: true },
    { name: 'preview', command: 'npm start --silent -w @tambour/preview', env },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
