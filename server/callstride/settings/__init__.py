"""Server settings. Each field is read from the environment variable of the same name."""

from callstride.settings.core import CoreSettings
from callstride.settings.mail import MailSettings


class Settings(CoreSettings, MailSettings):
    pass
