import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type Scanner = (bytes: Uint8Array) => Promise<'clean' | 'infected'>;

const SCAN_WITHIN_MS = 60_000;

/** Pipes a file to a command that exits as ClamAV's do. Any other end is an error, so nothing passes unscanned. */
export const commandScanner =
  (command: string): Scanner =>
  async (bytes) => {
    const scan = spawn(command, { shell: true, stdio: ['pipe', 'ignore', 'inherit'], timeout: SCAN_WITHIN_MS });
    // A scanner may stop reading at its first finding.
    scan.stdin.on('error', () => undefined).end(bytes);
    const [code, signal] = (await once(scan, 'exit')) as [number | null, string | null];
    if (code !== 0 && code !== 1) throw new Error(`DMS_SCAN_COMMAND ended with ${signal ?? code}`);
    return code === 0 ? 'clean' : 'infected';
  };
