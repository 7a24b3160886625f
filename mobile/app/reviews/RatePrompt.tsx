export function RatePrompt(_props: { visitRef: string; venueName: string }): null {
  return null;
}
