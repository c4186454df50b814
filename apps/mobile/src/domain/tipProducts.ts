/** The consumable products, cheapest first. Both app stores must define these ids. */
export const TIP_PRODUCT_IDS = [
  'com.pochikana.app.tip.small',
  'com.pochikana.app.tip.medium',
  'com.pochikana.app.tip.large',
] as const;

export type TipProductId = (typeof TIP_PRODUCT_IDS)[number];

export interface TipPurchase {
  productId: string;
  transactionId: string;
  at: number;
}
