import { FileError } from '../faults';
import { findNameKey, propertyKey } from '../properties';
import { readRows, type Row } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;
const HEADER_CHARACTERS = 64 * 1024;

/** Each column's spellings as `propertyKey` leaves them, the surest first. */
const SPELLINGS = {
  lat: [/^(gps|decimal)?(lat|latt?itude)(dd|deg|degrees|wgs84|n)?$/, /^(अक्षांश|y|ycoord|pointy)$/],
  lon: [/^(gps|decimal)?(lon|lng|long|longt?itude)(dd|deg|degrees|wgs84|e)?$/, /^(देशांतर|x|xcoord|pointx)$/],
  wkt: [/^(geom|geometry|shape|polygon)?wkt(geom|geometry|polygon)?$/, /^(the)?geom(etry)?$/],
  fieldNumber: [/^field(no|number|id)$/],
  type: [/^(geometry)?type$/],
  ring: [/^ring(no)?$/],
  order: [/^(point|vertex|corner)(no|number|index)?$/, /^(seq|sequence|order)$/],
};

/** Each column's index, or −1 where the file lacks it. */
export type Columns = Record<keyof typeof SPELLINGS | 'name', number>;

export interface Header {
  delimiter: string;
  row: Row;
  columns: Columns;
}

function findColumns(cells: string[]): Columns {
  const keys = cells.map(propertyKey);
  const find = (spellings: RegExp[]): number =>
    spellings.map((spelling) => keys.findIndex((key) => spelling.test(key))).find((index) => index >= 0) ?? -1;
  const columns = Object.fromEntries(Object.entries(SPELLINGS).map(([column, spellings]) => [column, find(spellings)]));
  const labels = keys.filter((_, index) => index !== columns.wkt);
  return { ...columns, name: keys.indexOf(findNameKey(labels) ?? 'id') } as Columns;
}

/** The first row that names the position columns, under whichever separator makes it do so. */
export function findHeader(text: string): Header {
  const found: Header[] = [];
  for (const delimiter of DELIMITERS) {
    for (const row of readRows(text.slice(0, HEADER_CHARACTERS), delimiter)) {
      if (row.number > MAX_TITLE_ROWS) break;
      const columns = findColumns(row.cells);
      if (columns.wkt < 0 && (columns.lat < 0 || columns.lon < 0)) continue;
      found.push({ delimiter, row, columns });
      break;
    }
  }
  const [header] = found.sort((a, b) => b.row.cells.length - a.row.cells.length);
  if (!header) throw new FileError('noColumns');
  return header;
}
