from datetime import timedelta
from io import BytesIO

from PIL import Image, ImageDraw
from werkzeug.datastructures import FileStorage

from callstride.contacts.models import Contact
from callstride.media.models import MediaAsset
from callstride.media.storage import store_file
from callstride_dev.seed.company import Company

CONTACT_COUNT = 16
AWNING_COLORS = ["#B91C1C", "#047857", "#1D4ED8", "#B45309"]


def seed_feature(company: Company) -> None:
    """Attach media to the contacts that appear first in the Contacts tabs."""
    contacts = sorted(company.contacts, key=lambda contact: (contact.first_name, contact.last_name))
    for index, contact in enumerate(contacts[:CONTACT_COUNT]):
        photo = _draw_storefront(contact, AWNING_COLORS[index % len(AWNING_COLORS)])
        quote = _draw_quote(contact)
        _add_asset(
            company, contact, 3, photo, type="image", name="Storefront.jpg", mime_type="image/jpeg"
        )
        _add_asset(
            company,
            contact,
            6,
            quote,
            type="document",
            name="Liability quote.pdf",
            mime_type="application/pdf",
        )
        _add_asset(
            company,
            contact,
            9,
            b"",
            type="url",
            name="Property record",
            mime_type="text/uri-list",
            url="https://example.com/property-record",
        )


def _add_asset(
    company: Company, contact: Contact, age_days: int, content: bytes, **values: str
) -> None:
    asset = company.add_record(
        MediaAsset,
        contact_id=contact.id,
        size_bytes=len(content),
        upload_state="uploaded",
        created_by=contact.owner_id,
        created_at=company.now - timedelta(days=age_days),
        **values,
    )
    if content:
        asset.storage_path = store_file(asset, FileStorage(BytesIO(content)))


def _draw_storefront(contact: Contact, awning_color: str) -> bytes:
    image = Image.new("RGB", (960, 720), "#BAE6FD")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 600, 960, 720), "#94A3B8")
    canvas.rectangle((140, 140, 820, 620), "#F5E9D7")
    canvas.rectangle((120, 120, 840, 150), "#78716C")
    canvas.text((480, 215), contact.company or "", "#292524", anchor="mm", font_size=52)
    for window in ((190, 390, 390, 550), (425, 390, 535, 620), (570, 390, 770, 550)):
        canvas.rectangle(window, "#7DB3D4", outline="#44403C", width=8)
    for index, start_x in enumerate(range(120, 840, 80)):
        stripe_color = "white" if index % 2 else awning_color
        canvas.rounded_rectangle(
            (start_x, 280, start_x + 80, 365), 30, stripe_color, corners=(False, False, True, True)
        )
    return _encode_image(image, "JPEG")


def _draw_quote(contact: Contact) -> bytes:
    image = Image.new("RGB", (612, 792), "white")
    text = f"Liability quote\n\n{contact.company}\nAnnual premium: $1,840.00"
    ImageDraw.Draw(image).multiline_text((60, 72), text, "black", font_size=22, spacing=10)
    return _encode_image(image, "PDF")


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()
