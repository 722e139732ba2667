import { readImei, readPairingCode } from './inputs.js';

/** What the QR code on a watch holds. */
export interface Label {
  imei: string;
  pairingCode: string;
}

const PREFIX = 'FAMILY-SOS';

export function writeLabel({ imei, pairingCode }: Label): string {
  return `${PREFIX}:${imei}:${pairingCode}`;
}

/** Null for any other QR code, such as the maker's own. */
export function readLabel(scanned: string): Label | null {
  const [prefix, typedImei = '', typedCode = '', ...rest] = scanned.trim().split(':');
  const [imei, code] = [readImei(typedImei), readPairingCode(typedCode)];
  if (prefix !== PREFIX || rest.length > 0) return null;
  if (imei.problem !== undefined || code.problem !== undefined) return null;
  return { imei: imei.value, pairingCode: code.value };
}
