// Serves the demo on the local network, and starts Expo pointed at it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const port = process.env.PORT ?? '4000';
const address =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
        .flat()
        .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!address) {
    console.error('This computer is on no local network. Join the Wi-Fi that the phone is on, or set LAN_ADDRESS.');
    process.exit(1);
}
const apiUrl = `http://${address}:${port}`;

const demo = spawn(process.execPath, ['dist/src/cli/main.js', 'demo'], {
    env: { ...process.env, HOST: '0.0.0.0', PORT: port },
    stdio: ['ignore', 'inherit', 'inherit']
});
const children = [demo];
const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

const isUp = () =>
    fetch(`http://127.0.0.1:${port}/health`).then(
        ({ ok }) => ok,
        () => false
    );
const isRunning = () => demo.exitCode === null && demo.signalCode === null;
while (isRunning() && !(await isUp())) await sleep(500);
if (!isRunning()) process.exit(1);

console.log(`\nThe demo API is open to everyone on your local network, over plain HTTP, at ${apiUrl}`);
console.log('If the phone reaches this computer by another address, set LAN_ADDRESS.\n');

children.push(
    spawn(process.execPath, ['../node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)], {
        cwd: 'mobile',
        env: {
            ...process.env,
            EXPO_PUBLIC_API_URL: apiUrl,
            REACT_NATIVE_PACKAGER_HOSTNAME: address,
            EXPO_NO_TELEMETRY: '1'
        },
        stdio: 'inherit'
    })
);
await Promise.race(children.map((child) => once(child, 'exit')));
stopAll();
