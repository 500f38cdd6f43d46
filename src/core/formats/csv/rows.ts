import Papa from 'papaparse';

/** Characters parsed at a time. A window grows until it holds a whole row. */
const WINDOW = 16 * 1024;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** The row's quotes do not pair up, so its cells cannot be trusted. */
  damaged: boolean;
  /** The fraction of the text that ends with this row. */
  progress: number;
}

/** Parses a window at a time, and resumes on the next line after a stray quote. */
export function* readRows(text: string, delimiter: string): Generator<Row, void> {
  // A carriage return before a line feed is trimmed with its cell, so endings may be mixed.
  const newline = text.includes('\n') ? '\n' : '\r';
  const lineEnd = (from: number): number => text.indexOf(newline, from) + 1 || text.length;
  let start = 0;
  let size = WINDOW;
  let number = 0;
  while (start < text.length) {
    const end = lineEnd(start + size);
    const rows: Row[] = [];
    let next = start;
    let fault: string | undefined;
    Papa.parse<string[]>(text.slice(start, end), {
      delimiter,
      newline,
      step: ({ data, errors, meta }, parser) => {
        fault = errors[0]?.code;
        if (fault || next >= end) return parser.abort();
        next = start + meta.cursor;
        rows.push({ number: ++number, cells: data, damaged: false, progress: next / text.length });
      },
    });
    yield* rows;

    const quoteMayCloseLater = fault === 'MissingQuotes' && end < text.length;
    size = quoteMayCloseLater && !rows.length ? size * 2 : WINDOW;
    start = fault ? next : end;
    if (fault && !quoteMayCloseLater) {
      start = lineEnd(next);
      const cells = text.slice(next, start).replace(/"/g, '').split(delimiter);
      yield { number: ++number, cells, damaged: true, progress: start / text.length };
    }
  }
}
