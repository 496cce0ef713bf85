import type { MediaGateway } from '../media';

export const deviceMedia: MediaGateway = {};
