import { all, byId, timeOfDay } from './dom.js';
import { showFamily, wireFamily } from './family-panel.js';
import { showFaults, wireFaults } from './faults-panel.js';
import { showOutbox } from './outbox-panel.js';
import { control, follow, onUse } from './server.js';
import { showWatch, wireWatch } from './watch-panel.js';

for (const button of all('[data-skip]')) {
  onUse(button, () => control('POST', 'clock', { advanceSeconds: Number(button.dataset.skip) }));
}
wireFamily();
wireWatch();
wireFaults();

follow(overview => {
  const { now } = overview.clock;
  byId('time').textContent = timeOfDay(now);
  byId('date').textContent = new Date(now).toLocaleDateString([], { dateStyle: 'medium' });
  showFamily(overview);
  showWatch(overview);
  showOutbox(overview);
  showFaults(overview);
});
