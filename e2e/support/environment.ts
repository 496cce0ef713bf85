import { getUrl } from '../../dev/urls';

export const PORT_BASE = Number(process.env.PORT_BASE ?? 8180);
export const API_URL = getUrl('api', PORT_BASE);
export const APP_URL = getUrl('app', PORT_BASE);
export const DASHBOARD_URL = getUrl('dashboard', PORT_BASE);
export const STAND_INS_URL = getUrl('standIns', PORT_BASE);
