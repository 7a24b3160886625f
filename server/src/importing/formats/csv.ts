import { Readable } from 'node:stream';
import Papa, { type ParseResult } from 'papaparse';
import { brokenQuotes } from '../refusals';
import { findHeader, MAX_TITLE_ROWS, type HeaderScore, type SourceRow } from './source-row';

const DELIMITERS = [';', '\t', ',', '|'];
const LINE_END = /\r\n?/g;

/** A title and decimal commas mislead counting, so the delimiter is the one that yields a header. */
function findLayout(
  beginning: string,
  scoreOf: HeaderScore,
): { delimiter: string; headers: string[]; at: number } {
  return DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(beginning, { delimiter, preview: MAX_TITLE_ROWS + 1 });
    const header = findHeader(data, scoreOf);
    return { ...header, delimiter, headers: data[header.at] ?? [] };
  }).reduce((best, next) => (next.score > best.score ? next : best));
}

/** A file pasted together from several may end its lines in more than one way. */
async function* withOneLineEnd(text: AsyncIterable<string>): AsyncGenerator<string> {
  let afterReturn = false;
  for await (const chunk of text) {
    yield (afterReturn ? chunk.replace(/^\n/, '') : chunk).replace(LINE_END, '\n');
    afterReturn = chunk.endsWith('\r');
  }
}

function parseInChunks(
  text: AsyncIterable<string>,
  delimiter: string,
): AsyncIterable<ParseResult<string[]>> {
  const source = Readable.from(withOneLineEnd(text), { highWaterMark: 1 });
  const chunks = new Readable({ objectMode: true, highWaterMark: 1, read: () => source.resume() });
  chunks.once('close', () => source.destroy());
  Papa.parse<string[]>(source, {
    delimiter,
    chunk: (chunk) => chunks.push(chunk) || source.pause(),
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  });
  return chunks;
}

export async function* csvRows(
  text: AsyncIterable<string>,
  beginning: string,
  scoreOf: HeaderScore,
): AsyncGenerator<SourceRow> {
  const { delimiter, headers, at } = findLayout(beginning.replace(LINE_END, '\n'), scoreOf);
  let number = 0;
  for await (const { data, errors } of parseInChunks(text, delimiter)) {
    // A fault in the unfinished last row is judged again with the next chunk.
    const fault = errors.find(({ row = 0 }) => row < data.length);
    if (fault) throw brokenQuotes(number + (fault.row ?? 0) + 1);
    for (const values of data) {
      if (number++ > at) yield { number, headers, values };
    }
  }
}
