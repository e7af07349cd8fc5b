"""The seeded accounts that the preview's dev panel offers."""

OWNER_PHONE = "+966500000001"
PREMIUM_OWNER_PHONE = "+966500000002"
CLINIC_PHONE = "+966500000003"
BOARDING_PHONE = "+966500000004"
SHOP_PHONE = "+966500000005"
COURIER_PHONE = "+966500000006"
MODERATOR_PHONE = "+966500000007"

TEST_LOGINS = [
    {"label": "Owner", "identifier": OWNER_PHONE},
    {"label": "Premium owner", "identifier": PREMIUM_OWNER_PHONE},
    {"label": "Clinic", "identifier": CLINIC_PHONE},
    {"label": "Boarding house", "identifier": BOARDING_PHONE},
    {"label": "Shop", "identifier": SHOP_PHONE},
    {"label": "Courier", "identifier": COURIER_PHONE},
    {"label": "Moderator", "identifier": MODERATOR_PHONE},
]
