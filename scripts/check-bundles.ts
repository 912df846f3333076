import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

// Exports the iOS and Android Hermes bundles, and checks their contents and size.

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const PREVIEW_SOURCE =
    /^\/?(dev|test|e2e|bench)\/|\.test\.|node_modules\/(sql\.js|idb|react-native-web)\//;

function findFaults(platform: string): string[] {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const bytecodeName = fs.readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!bytecodeName) return [`${directory} has no .hbc file.`];

    const bytecodePath = path.join(directory, bytecodeName);
    const byteCount = fs.statSync(bytecodePath).size;
    const { sources }: { sources: string[] } = JSON.parse(
        fs.readFileSync(`${bytecodePath}.map`, 'utf8'),
    );
    console.log(
        `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`,
    );

    const faults = sources
        .filter((source) => PREVIEW_SOURCE.test(source))
        .map((source) => `${platform} bundles ${source}.`);
    // Proves that source paths have the form that PREVIEW_SOURCE expects.
    if (!sources.includes('/src/start-app.tsx'))
        faults.push(`${platform} lacks /src/start-app.tsx.`);
    if (byteCount > MAX_BYTECODE_BYTES)
        faults.push(`${platform} is ${byteCount} bytes, over the limit of ${MAX_BYTECODE_BYTES}.`);
    return faults;
}

const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
    'npx',
    ['expo', 'export', ...platformFlags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
        stdio: ['ignore', 'ignore', 'inherit'],
    },
);

const faults = PLATFORMS.flatMap(findFaults);
faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length === 0 ? 0 : 1;
