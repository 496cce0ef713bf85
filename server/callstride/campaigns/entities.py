from callstride.campaigns.models import Campaign
from callstride.campaigns.rules import CampaignRules
from callstride.campaigns.schemas import CampaignFields, CampaignRecord
from callstride.sync.entity import MEMBER_REFERENCE, Reference, SyncedEntity

CAMPAIGN = SyncedEntity(
    name="campaign",
    model=Campaign,
    record_schema=CampaignRecord,
    fields_schema=CampaignFields,
    rep_filter=lambda rep_id: Campaign.owner_id == rep_id,
    author_column="owner_id",
    references={
        "owner_id": MEMBER_REFERENCE,
        "list_id": Reference("contactList"),
        "source_campaign_id": Reference("campaign"),
        "answer_template_id": Reference("template"),
        "no_answer_template_id": Reference("template"),
    },
    immutable_columns=("created_at",),
    rules=CampaignRules,
)

ENTITIES = [CAMPAIGN]
