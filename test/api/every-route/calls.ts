import type { AnyInput, Route } from '@samobranka/core/contract/route';
import { endpoints } from '@samobranka/server/endpoints';
import type { FullHouse } from '../../support/full-house';
import { forAnybody, ownersOnly } from './samples';

export interface Call {
  name: string;
  route: Route;
  input: AnyInput;
  ownersOnly: boolean;
}

export const nameOf = ({ method, path }: Route): string => `${method} ${path}`;
export const routes: Route[] = endpoints.map(({ route }) => route);

/** At least one call for each route that the server serves. */
export function callsOf(house: FullHouse): Call[] {
  const [owned, open] = [ownersOnly(house), forAnybody(house)];
  return routes.flatMap((route) => {
    const name = nameOf(route);
    const calls = [
      ...[owned[name] ?? []].flat().map((input) => ({ name, route, input, ownersOnly: true })),
      ...[open[name] ?? []].flat().map((input) => ({ name, route, input, ownersOnly: false })),
    ];
    return calls.length > 0 ? calls : { name, route, input: {}, ownersOnly: false };
  });
}

export function ownerFor({ access }: Route, house: FullHouse): FullHouse['guest'] {
  return access === 'staff' || access === 'manager' ? house.manager : house.guest;
}

/** Whether the contract takes an input, as it is after travelling. */
export function fitsContract(route: Route, { params = {}, query = {}, body }: AnyInput): boolean {
  const asText = (values: object) =>
    Object.fromEntries(
      Object.entries(values).flatMap(([name, value]) =>
        value === undefined ? [] : [[name, String(value)]],
      ),
    );
  return (
    (route.params?.safeParse(asText(params)).success ?? true) &&
    (route.query?.safeParse(asText(query)).success ?? true) &&
    (route.body?.safeParse(body).success ?? true) &&
    (!route.upload || body instanceof FormData)
  );
}

export type Path = (string | number)[];

export function withValue<Tree>(tree: Tree, [step, ...rest]: Path, value: unknown): Tree {
  if (step === undefined) return value as Tree;
  const copy = Array.isArray(tree) || typeof step === 'number' ? [...(tree ?? [])] : { ...tree };
  return Object.assign(copy, { [step]: withValue(tree?.[step], rest, value) }) as Tree;
}
