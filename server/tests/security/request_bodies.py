"""The valid bodies that the access table sends. `{name}` is a key of Records.values."""

from dev.factories import RIYADH
from tests.support.bookings import build_checkout
from tests.support.business import SERVICE_REQUEST, build_hours_request
from tests.support.money import build_closure_request, build_withdrawal_request

TEXT = "private-request-text"
TRANSLATIONS = {"en": "Paws", "ar": "مخالب"}
HOURS = build_hours_request("09:00", "17:00")

REASON = {"reason": TEXT}
CODE = {"identifier": "{unused_email}", "code": "{code}"}
ADDRESS = RIYADH | {"district": "Al Malaz", "building": TEXT, "phone": "0500000098"}
PET = {"name": "Loza", "species": "cat", "birthDate": "2024-05-01"}
VACCINATION = {"name": "Rabies", "givenOn": "2026-06-01", "dueOn": "2027-06-01"}

NEW_START = {"startAt": "2027-01-20T14:00:00+03:00"}
VISIT = NEW_START | {"serviceId": "{visit}", "petId": "{pet}", "checkout": build_checkout(20_500)}
STAY = VISIT | {
    "serviceId": "{stay}",
    "nightCount": 1,
    "emergencyContactName": "Sara",
    "emergencyContactPhone": "0500000097",
}
TRANSPORT = VISIT | {
    "serviceId": "{transport}",
    "pickupAddressId": "{address}",
    "dropoffAddressId": "{second_address}",
}
CART = {"providerId": "{listing}", "items": [{"productId": "{product}", "quantity": 1}]}
ORDER = CART | {"addressId": "{address}", "checkout": build_checkout(5500)}
PREMIUM = {"checkout": build_checkout(2900)}
WITHDRAWAL = build_withdrawal_request(5000, iban="GB82WEST12345698765432")
CLOSURE = build_closure_request(10_000) | {"iban": WITHDRAWAL["iban"]}

LISTING = {"name": TRANSLATIONS, "category": "clinic", "description": TRANSLATIONS}
LISTING_UPDATE = LISTING | {"address": TRANSLATIONS, "point": RIYADH, "hours": HOURS}
SERVICE = SERVICE_REQUEST
RESOURCE = {"kind": "staff", "name": TRANSLATIONS, "hours": HOURS}
TIME_OFF = {"startDate": "2027-02-01", "endDate": "2027-02-02"}
PRODUCT = {"title": TRANSLATIONS, "category": "toys", "priceMinor": 900, "stock": 5}


def build_action(action):
    return REASON | {"action": action}


def build_report(target, target_id):
    return {"target": target, "targetId": target_id, "reason": "spam"}
