"""Server settings. Each field is read from the environment variable of the same name."""

from callstride.settings.billing import BillingSettings
from callstride.settings.core import CoreSettings
from callstride.settings.dashboard import DashboardSettings
from callstride.settings.mail import MailSettings
from callstride.settings.media import MediaSettings
from callstride.settings.payments import PaymentSettings
from callstride.settings.salesforce import SalesforceSettings


class Settings(
    CoreSettings,
    MailSettings,
    MediaSettings,
    PaymentSettings,
    BillingSettings,
    SalesforceSettings,
    DashboardSettings,
):
    pass
