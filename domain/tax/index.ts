export { calculateBasicRefund } from './basicRefund';
export { BUNDLED_TAX_PARAMETERS, findTaxParameters, getTaxParameters } from './bundledParameters';
export { calculateDetailedRefund } from './detailedRefund';
export type { RefundBreakdown } from './refundBreakdown';
export type { FilingStatus, TaxInput } from './taxInput';
export type { TaxParameters } from './taxParameters';
