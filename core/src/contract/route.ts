import type { z } from 'zod';

/** What a route is about. A change signal names a subject, and the app refetches its routes. */
export type Subject =
  | 'health'
  | 'auth'
  | 'me'
  | 'inbox'
  | 'venues'
  | 'favourites'
  | 'menus'
  | 'posts'
  | 'reviews'
  | 'bookings'
  | 'preorders'
  | 'bills'
  | 'payments'
  | 'loyalty'
  | 'management'
  | 'team'
  | 'tills'
  | 'reports';

export type Access = 'public' | 'user' | 'staff' | 'manager';

/** A person has an account. A visitor pays one bill from the web page. A till is a venue's key. */
export type CallerKind = 'person' | 'visitor' | 'till';

export interface Route {
  subject: Subject;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Only people may call a route, unless it lets another kind of caller in. */
  alsoFor?: Exclude<CallerKind, 'person'>;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a multipart form with one file. */
  upload?: true;
  /** Without one, the route answers 204 or sends something other than JSON. */
  reply?: z.ZodType;
}

type RouteTable = Record<string, Omit<Route, 'subject'>>;
type WithSubject<Table> = { [Name in keyof Table]: Table[Name] & { subject: Subject } };

export function defineRoutes<const Table extends RouteTable>(
  subject: Subject,
  table: Table,
): WithSubject<Table> {
  const entries = Object.entries(table).map(([name, route]) => [name, { ...route, subject }]);
  return Object.fromEntries(entries) as WithSubject<Table>;
}

/** A part of a route as it is after validation. */
export type Parsed<R, Part extends 'params' | 'query' | 'body' | 'reply'> =
  R extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export type Reply<R> = Parsed<R, 'reply'>;

/** Callers pass numbers and booleans, though these travel as text; defaults stay optional. */
type QueryValues<Schema> = {
  [Name in keyof z.input<Schema>]: z.output<Schema>[Name & keyof z.output<Schema>];
};

type QueryInput<Values> = object extends Values ? { query?: Values } : { query: Values };

/** What a client hands over to call a route. */
export type Input<R> = (R extends { params: infer Schema }
  ? { params: z.output<Schema> }
  : object) &
  (R extends { query: infer Schema } ? QueryInput<QueryValues<Schema>> : object) &
  (R extends { body: infer Schema } ? { body: z.input<Schema> } : object) &
  (R extends { upload: true } ? { body: FormData } : object);

/** The input may be left out when the route needs none. */
export type InputArgument<R> = object extends Input<R> ? [input?: Input<R>] : [input: Input<R>];

export interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function addressOf(route: Route, { params = {}, query = {} }: AnyInput = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
