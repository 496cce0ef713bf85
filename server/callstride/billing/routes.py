from apiflask import APIBlueprint

from callstride.auth.guards import get_current_member, token_auth
from callstride.billing.overview import get_billing_overview
from callstride.billing.schemas import (
    AppStoreNotification,
    BillingOverview,
    PlayStoreNotification,
    PurchaseRequest,
)
from callstride.billing.subscriptions import handle_notification, refresh_subscription
from callstride.core.rate_limits import limiter

blueprint = APIBlueprint("billing", __name__)

# Each request uses the quota of a store's API.
limit_store_requests = limiter.shared_limit("600 per minute", scope="store_requests")


@blueprint.get("/billing")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output(BillingOverview)
def get_billing() -> BillingOverview:
    return get_billing_overview(get_current_member().organization)


@blueprint.post("/billing/purchases")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.input(PurchaseRequest, arg_name="body")
@blueprint.output(BillingOverview)
@limit_store_requests
def post_purchase(body: PurchaseRequest) -> BillingOverview:
    organization = get_current_member().organization
    refresh_subscription(body.store, body.purchase_id, organization.id)
    return get_billing_overview(organization)


@blueprint.post("/webhooks/app-store")
@blueprint.input(AppStoreNotification, arg_name="body")
@blueprint.output({}, status_code=204)
@limit_store_requests
def post_app_store_notification(body: AppStoreNotification) -> str:
    handle_notification("app_store", body.signed_payload)
    return ""


@blueprint.post("/webhooks/play-store")
@blueprint.input(PlayStoreNotification, arg_name="body")
@blueprint.output({}, status_code=204)
@limit_store_requests
def post_play_store_notification(body: PlayStoreNotification) -> str:
    handle_notification("play_store", body.message.data)
    return ""
