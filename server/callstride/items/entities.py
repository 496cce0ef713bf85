from callstride.items.models import Item
from callstride.items.schemas import ItemFields, ItemRecord
from callstride.sync.entity import SyncedEntity

ITEM = SyncedEntity(name="item", model=Item, record_schema=ItemRecord, fields_schema=ItemFields)

ENTITIES = [ITEM]
