import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import type { WatchReport } from '../watch-link/report.js';
import type { WatchRow } from '../watches/watches.js';

@Injectable()
export class WatchHealth {
  /** Follows each report of a paired watch. `before` is its row as it was until that report. */
  async reported(
    _tx: Tx,
    _watch: WatchRow,
    _before: WatchRow,
    _report: WatchReport,
  ): Promise<void> {}

  async paired(_tx: Tx, _watch: WatchRow): Promise<void> {}

  async thresholdChanged(_tx: Tx, _watch: WatchRow): Promise<void> {}
}
