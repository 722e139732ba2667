import { Notice } from '../ui/Notice';
import type * as Phone from './LabelScanner';

/** In a browser, expo-camera would fetch its QR reader from a public server. */
export const LabelScanner: typeof Phone.LabelScanner = () => (
  <Notice
    tone="info"
    icon="camera-off"
    title="This preview cannot scan"
    body="On a phone, the camera opens here. Type what the label says instead."
  />
);
