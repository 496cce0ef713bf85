from pydantic import PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    # Maps the id of each subscription product, the same in both stores, to its seat count.
    seat_tiers: dict[str, PositiveInt] = {
        f"callstride_seats_{seat_count}": seat_count for seat_count in (1, 3, 5, 10, 25, 50)
    }
    # Sandbox and license-tester purchases cost nothing, so they grant no seats by default.
    accept_test_purchases: bool = False

    app_store_api_url: str = "https://api.storekit.apple.com"
    app_store_sandbox_api_url: str = "https://api.storekit-sandbox.apple.com"
    app_store_bundle_id: str = ""
    app_store_issuer_id: str = ""
    app_store_key_id: str = ""
    app_store_private_key: SecretStr | None = None

    play_store_api_url: str = "https://androidpublisher.googleapis.com"
    play_store_package_name: str = ""
    play_store_service_account_json: SecretStr | None = None
