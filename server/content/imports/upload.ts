import { isUtf8 } from 'node:buffer';

/** An import that changed nothing, with what to correct. */
export class ImportRefused extends Error {
  constructor(readonly reasons: string[]) {
    super(reasons.join('\n'));
  }
}

export const UPLOAD_LIMIT_MB = 20;
const MOST_REASONS = 50;

/** Gathers the faults of a file, and gives up on one that has too many to list. */
export class Faults {
  private readonly reasons: string[] = [];

  add(reason: string): void {
    this.reasons.push(reason);
    if (this.reasons.length === MOST_REASONS) {
      throw new ImportRefused([...this.reasons, `Checking stopped after ${MOST_REASONS} faults.`]);
    }
  }

  refuseIfAny(): void {
    if (this.reasons.length > 0) throw new ImportRefused(this.reasons);
  }
}

/** The text of a UTF-8 file, with one kind of line end. `advice` says how to get such a file. */
export function textOf(bytes: Uint8Array, advice: string): string {
  if (!isUtf8(bytes) || bytes.includes(0)) throw new ImportRefused([`The file is not UTF-8 text. ${advice}`]);
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

/** A cell, short enough to show in a message. */
export const quoted = (cell: string): string => `“${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}”`;
