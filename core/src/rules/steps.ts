/** A state table. The server guards with it, and the app draws its buttons from it. */
export type Steps<State extends string> = Record<string, Step<State>>;

export interface Step<State extends string> {
  from: readonly State[];
  to: State;
}

export function allows<State extends string>(step: Step<NoInfer<State>>, state: State): boolean {
  return step.from.includes(state);
}
