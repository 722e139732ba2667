/** A text with any other character travels as UCS-2, in parts of less than half the length. */
export const GSM_ALPHABET = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const TAKES_TWO = /[[\\\]^{|}~€]/g;
const GSM_PART_LENGTH = 153;
const UCS_2_PART_LENGTH = 67;

/** Whether `start` fits in the first part of a long text that also holds `rest`. */
export function fitsFirstPart(start: string, rest: string): boolean {
  return GSM_ALPHABET.test(start + rest)
    ? start.replace(TAKES_TWO, '..').length <= GSM_PART_LENGTH
    : start.length <= UCS_2_PART_LENGTH;
}
