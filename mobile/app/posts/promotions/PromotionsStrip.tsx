export function PromotionsStrip(_props: { city: string }): null {
  return null;
}
