import { JSONParser } from '@streamparser/json';
import { brokenJson } from '../refusals';
import { flatten, isObject } from './json-record';
import type { SourceRow } from './source-row';

/** The records of a list, or of the lists in an object, such as GeoJSON's `features`. */
export async function* jsonRows(
  text: AsyncIterable<string>,
  beginning: string,
): AsyncGenerator<SourceRow> {
  const path = beginning.trimStart().startsWith('[') ? '$.*' : '$.*.*';
  const parser = new JSONParser({ paths: [path], keepStack: false });
  const rows: SourceRow[] = [];
  let number = 0;
  parser.onValue = ({ value, parent }) => {
    if (!Array.isArray(parent) || !isObject(value)) return;
    const cells = flatten(value);
    rows.push({ number: ++number, headers: [...cells.keys()], values: [...cells.values()] });
  };
  parser.onError = () => {
    throw brokenJson(number);
  };

  for await (const chunk of text) {
    parser.write(chunk);
    yield* rows.splice(0);
  }
  if (!parser.isEnded) throw brokenJson(number);
}
