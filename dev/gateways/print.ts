import type { PrintGateway } from '@/gateways/print';

export const fakePrint: PrintGateway = {};
