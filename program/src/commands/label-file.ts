import { open, rm, type FileHandle } from 'node:fs/promises';
import { resolve } from 'node:path';
import { writeLabel, type Label } from '@family-sos/contract';
import QRCode from 'qrcode';
import { codeOf, explain } from '../failure.js';
import { say } from '../terminal.js';

/** Whoever can read a label can pair its watch. */
async function createPrivately(path: string): Promise<FileHandle> {
  try {
    return await open(path, 'wx', 0o600);
  } catch (cause) {
    const reason = codeOf(cause) === 'EEXIST' ? `${path} exists already` : explain(cause);
    throw new Error(
      `The label cannot be written: ${reason}. Nothing was changed. Name another file with --label.`,
      { cause },
    );
  }
}

/**
 * Prints the code that `issue` makes, and saves its QR label as a PNG. The database keeps only the
 * code's hash, so the file is opened before there is a code to lose.
 */
export async function issueLabel(file: string, issue: () => Promise<Label>): Promise<void> {
  const path = resolve(file);
  const handle = await createPrivately(path);
  try {
    const label = await issue();
    say(`IMEI          ${label.imei}`, `Pairing code  ${label.pairingCode}`);
    const picture = await QRCode.toBuffer(writeLabel(label), {
      errorCorrectionLevel: 'Q',
      scale: 12,
    });
    await handle.writeFile(picture).catch((cause: unknown) => {
      const advice = 'The code above is valid. For a label, run "family-sos watch relabel".';
      throw new Error(`The label cannot be written: ${explain(cause)}. ${advice}`, { cause });
    });
    say(`Label         ${path}`, 'The code cannot be shown again. Keep the label with the watch.');
  } catch (error) {
    await rm(path);
    throw error;
  } finally {
    await handle.close();
  }
}
