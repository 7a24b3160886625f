import { text as wholeText } from 'node:stream/consumers';
import { brokenJson } from '../refusals';
import { flatten, isObject } from './json-record';
import type { SourceRow } from './source-row';

export async function* jsonRows(
  text: AsyncIterable<string>,
  _beginning: string,
): AsyncGenerator<SourceRow> {
  const source = await wholeText(text);
  let root: object;
  try {
    root = JSON.parse(source) as object;
  } catch {
    throw brokenJson(0);
  }
  const records = Array.isArray(root) ? root : Object.values(root).filter(Array.isArray).flat();
  let number = 0;
  for (const record of records.filter(isObject)) {
    const cells = flatten(record);
    yield { number: ++number, headers: [...cells.keys()], values: [...cells.values()] };
  }
}
