/** Prints tab-separated cells. What people typed cannot start a line or steer the terminal. */
export function printLine(...cells: string[]): void {
  console.log(cells.map((cell) => cell.replace(/\p{Cc}+/gu, ' ')).join('\t'));
}
