import { readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { cleanEnv, EnvMissingError, type CleanedEnv, type ValidatorSpec } from 'envalid';
import { explain, UsageError } from '../failure.js';
import { SERVE_SECTIONS } from './catalogue.js';

export type Specs = Record<string, ValidatorSpec<unknown>>;

type Values = Record<string, string | undefined>;

/** A blank setting counts as one that is not set. */
const withoutBlanks = (values: Values): Values =>
  Object.fromEntries(
    Object.entries(values)
      .map(([name, value]) => [name, value?.trim()] as const)
      .filter(([, value]) => value),
  );

function readFile(file: string): Values {
  try {
    return parse(readFileSync(file));
  } catch (cause) {
    throw new UsageError(`The settings file cannot be read. ${explain(cause)}`, { cause });
  }
}

/** Gathers the problems of several groups of settings, so that one refusal can name them all. */
export class Settings {
  private readonly values: Values;
  private readonly problems: string[] = [];

  /** The environment wins over the file. */
  constructor(file: string | undefined) {
    const saved = file === undefined ? {} : readFile(file);
    this.values = { ...withoutBlanks(saved), ...withoutBlanks(process.env) };
    for (const name of Object.keys(saved)) {
      const isKnown = Object.values(SERVE_SECTIONS).some(section => name in section);
      if (!isKnown) this.complain(`${name}, in the settings file, is not a setting.`);
    }
  }

  /** Undefined if the group has a problem. `wayOut` is said after its problems. */
  read<Group extends Specs>(group: Group, wayOut?: string): CleanedEnv<Group> | undefined {
    let problems: string[] = [];
    const values = cleanEnv(this.values, group, {
      reporter({ errors }) {
        problems = Object.entries(errors).map(([name, error]) =>
          error instanceof EnvMissingError
            ? `${name} is not set. ${error.message}.`
            : `${name} ${(error as Error).message}.`,
        );
      },
    });
    if (problems.length === 0) return values;
    this.complain(...problems, ...(wayOut ? [`  ${wayOut}`] : []));
    return undefined;
  }

  /** For a command that needs just this group. */
  require<Group extends Specs>(group: Group): CleanedEnv<Group> {
    return this.confirm({ values: this.read(group) }).values;
  }

  hasAnyOf(group: Specs): boolean {
    return Object.keys(group).some(name => name in this.values);
  }

  complain(...problems: string[]): void {
    this.problems.push(...problems);
  }

  /** Throws if there was any problem. Otherwise, nothing that was read is undefined. */
  confirm<Read extends object>(read: Read): { [Key in keyof Read]: Exclude<Read[Key], undefined> } {
    if (this.problems.length > 0) {
      throw new UsageError(['Some settings are missing or wrong.', ...this.problems].join('\n  '));
    }
    return read as { [Key in keyof Read]: Exclude<Read[Key], undefined> };
  }
}
