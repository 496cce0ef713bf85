import type { EntityName } from '@/domain/apiTypes';

import type { Entity } from './entity';
import * as schema from './schema';

export const ENTITIES = Object.values<object>(schema).filter(
  (value): value is Entity => 'entityName' in value,
);

export function getEntity(entityName: EntityName): Entity {
  const entity = ENTITIES.find((candidate) => candidate.entityName === entityName);
  if (!entity) throw new Error(`entityName=${entityName} is not exported from db/schema`);
  return entity;
}
