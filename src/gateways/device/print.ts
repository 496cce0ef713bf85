import type { PrintGateway } from '../print';

export const devicePrint: PrintGateway = {};
