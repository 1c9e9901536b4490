import { concurrently } from 'concurrently';

const {
  SERVER_PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;

const serverUrl = `http://127.0.0.1:${SERVER_PORT}`;

console.log(`Preview  http://127.0.0.1:${PREVIEW_PORT}
Server   ${serverUrl}
Metro    http://localhost:${METRO_PORT}
Ctrl-C stops all three.
`);

// A command that exits does not stop the others: the app works without the server.
const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'poetry -C server run python -m dev',
      env: { PORT: SERVER_PORT },
    },
    {
      name: 'metro',
      command: `react-native start --port ${METRO_PORT}`,
      env: { TILTH_SERVER_URL: process.env.TILTH_SERVER_URL ?? serverUrl },
    },
    {
      name: 'preview',
      command: `vite --port ${PREVIEW_PORT} --strictPort --clearScreen false`,
      env: { VITE_SERVER_URL: serverUrl },
    },
  ],
  { prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
