import type { Locator } from './look-ups.js';

export declare function ichnaeaLocator(url: string): Locator;
