import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';

type Range = ReturnType<typeof ipaddr.parseCIDR>;

const LOOPBACK = ['127.0.0.0/8', '::1'];
const MAPPED_PREFIX_BITS = 96;

function readRange(text: string): Range | undefined {
  const [address = '', bits = isIP(address) === 4 ? '32' : '128', ...rest] = text.split('/');
  // isIP refuses the short and octal forms that ipaddr.js would read as some other address.
  if (!isIP(address) || rest.length > 0 || !ipaddr.isValidCIDR(`${address}/${bits}`)) return;
  const base = ipaddr.process(address);
  const isMapped = isIP(address) === 6 && base.kind() === 'ipv4';
  const length = Number(bits) - (isMapped ? MAPPED_PREFIX_BITS : 0);
  return length < 0 ? undefined : [base, length];
}

/** A set of IP addresses. An IPv4 address is the same one when it comes mapped into IPv6. */
export class AddressRanges {
  static readonly none = new AddressRanges([]);
  static readonly loopback = new AddressRanges(LOOPBACK.map(readRange).filter(range => !!range));

  private constructor(private readonly ranges: Range[]) {}

  /** Undefined if an entry is neither an address, a CIDR range nor the word `loopback`. */
  static read(entries: string[]): AddressRanges | undefined {
    const ranges = entries
      .flatMap(entry => (entry.toLowerCase() === 'loopback' ? LOOPBACK : entry))
      .map(readRange);
    return ranges.every(range => range !== undefined) ? new AddressRanges(ranges) : undefined;
  }

  get reachesBeyondLoopback(): boolean {
    return this.ranges.some(([base]) => base.range() !== 'loopback');
  }

  includes(text: string): boolean {
    if (!isIP(text) || !ipaddr.isValid(text)) return false;
    const address = ipaddr.process(text);
    return this.ranges.some(
      ([base, bits]) => base.kind() === address.kind() && address.match(base, bits),
    );
  }
}
