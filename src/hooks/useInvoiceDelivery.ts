export function useInvoiceDelivery(): void {}
