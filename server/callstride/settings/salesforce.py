from pydantic import SecretStr
from pydantic_settings import BaseSettings


class SalesforceSettings(BaseSettings):
    # The consumer key of the operator's External Client App. Empty disables the integration.
    salesforce_client_id: str = ""
    salesforce_client_secret: SecretStr = SecretStr("")
    salesforce_login_url: str = "https://login.salesforce.com"
    salesforce_sandbox_login_url: str = "https://test.salesforce.com"
