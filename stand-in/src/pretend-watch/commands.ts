import { decodeName } from './frames.js';
import type { WatchMemory } from './memory.js';

const FIRMWARE = 'PRETEND_1.0';

/** Changes the watch, and returns the value that its ack can carry, if there is one. */
type Obey = (memory: WatchMemory, fields: string[]) => string | void;

const COMMANDS = new Map<string, Obey>(
  Object.entries({
    FALLDOWN({ fall }, [on]) {
      fall.on = on === '1';
    },
    FON(memory, [on]) {
      memory.hadFon = on === '1';
    },
    LSSET({ fall }, [setting = '']) {
      const level = parseInt(setting, 10);
      if (level >= 1 && level <= fall.scale) fall.level = level;
      return String(fall.level);
    },
    PHBX({ phoneBook }, [slot, name = '', phone = '']) {
      if (phone) phoneBook[Number(slot)] = { name: decodeName(name), phone };
      else delete phoneBook[Number(slot)];
      return '1';
    },
    DPHBX({ phoneBook }, [slot]) {
      delete phoneBook[Number(slot)];
    },
    CR() {},
    FIND() {},
  } satisfies Record<string, Obey>),
);

/** Carries out a command and returns its ack. Like a real watch, it has none for an unknown word. */
export function obey(memory: WatchMemory, command: string): string | null {
  const [word = '', ...fields] = command.split(',');
  if (word === 'VERNO') return `VERNO,${FIRMWARE}`;
  if (word === 'PHBX' && Number(fields[0]) > memory.bookSlots) return 'PHBX,0';
  if (word === 'DPHBX' && !memory.knowsDphbx) return null;
  const carryOut = COMMANDS.get(word);
  if (!carryOut || (word === 'FON' && !memory.needsFon)) return null;
  const value = carryOut(memory, fields);
  if (word === 'LSSET' && !memory.acksLsset) return null;
  return { word, value: value ? `${word},${value}` : word, echo: command }[memory.ackShape];
}

export function configContent({ fall }: WatchMemory): string {
  return `CONFIG,TY:pretend,UL:300,VR:${FIRMWARE},FD:1,LS:${fall.level}+${fall.scale},`;
}
