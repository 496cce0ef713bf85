from io import BytesIO

import factory
from werkzeug.datastructures import FileStorage

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.media.models import MediaAsset
from callstride.media.storage import store_file
from tests.factories import SyncedFactory


class MediaAssetFactory(SyncedFactory):
    """The asset is pending, or uploaded if `content` is given."""

    class Meta:
        model = MediaAsset

    created_by = factory.SelfAttribute("owner.id")
    type = "document"
    name = "Quote.pdf"
    mime_type = "application/pdf"
    size_bytes = 8
    created_at = factory.LazyFunction(get_current_time)

    @factory.post_generation
    def content(self, _is_created, content):
        if content is None:
            return
        self.size_bytes = len(content)
        self.storage_path = store_file(self, FileStorage(BytesIO(content)))
        self.upload_state = "uploaded"
        db.session.commit()
