from callstride.core.money import AmountMinor, TaxRatePct
from callstride.core.schemas import ApiSchema, RequiredText, ShortText, SyncedRecord


class ItemFields(ApiSchema):
    name: RequiredText
    sku: ShortText | None = None
    unit_price_minor: AmountMinor
    tax_rate_pct: TaxRatePct = 0


class ItemRecord(SyncedRecord, ItemFields):
    pass
