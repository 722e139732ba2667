import { readLabel, type Label } from '@family-sos/contract';
import { useState } from 'react';
import { Problem } from '../ui/Problem';
import { Viewfinder } from './Viewfinder';

/** Calls back several times a second for as long as a watch's label is in view. */
export function LabelScanner({ onLabel }: { onLabel(label: Label): void }) {
  const [sawOtherCode, setSawOtherCode] = useState(false);
  return (
    <>
      <Viewfinder
        otherwise="Type what the label says instead."
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => {
          const label = readLabel(data);
          if (label) onLabel(label);
          else setSawOtherCode(true);
        }}
      />
      {sawOtherCode && (
        <Problem message="That is a different QR code. Scan the one beside the pairing code, or type below." />
      )}
    </>
  );
}
