import { getUrl } from '../../dev/urls';

export const PORT_BASE = Number(process.env.PORT_BASE ?? 8180);
export const API_URL = getUrl('api', PORT_BASE);
export const APP_URL = getUrl('app', PORT_BASE);
// The production build, served by the API with its content security policy.
export const DASHBOARD_URL = `${API_URL}/dashboard/`;
export const STAND_INS_URL = getUrl('standIns', PORT_BASE);
