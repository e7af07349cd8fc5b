"""Who may call each operation and socket event. Each actor that a row omits must be refused."""

# The table keeps one rule on each line.
# ruff: noqa: E501

from dev.factories import RIYADH
from tests.security import request_bodies as bodies
from tests.security.actors import (
    COURIER,
    COURIERS,
    EVERYONE,
    LISTED_PROVIDERS,
    MODERATOR,
    MODERATORS,
    NEW_PROVIDER,
    NEW_USER,
    OTHER_COURIER,
    OTHER_MODERATOR,
    OTHER_OWNER,
    OTHER_PROVIDER,
    OWNER,
    OWNERS,
    OWNERS_AND_PROVIDERS,
    PROVIDER,
    PROVIDERS,
    SIGNED_IN,
)
from tests.security.request_bodies import REASON, TEXT, build_action, build_report
from tests.security.rules import Rule, refuse_with

PARTIES = [OWNER, PROVIDER]
# Refusals of operations that admit several roles and then check the record or the action.
STRANGERS = refuse_with(404, *OWNERS_AND_PROVIDERS)
ANY_STRANGER = refuse_with(404, *SIGNED_IN)
NOT_THE_AUTHOR = refuse_with(403, *OWNERS_AND_PROVIDERS)
WRONG_PARTY = STRANGERS | refuse_with(409, *PARTIES)
WRONG_MODERATOR = refuse_with(409, *MODERATORS)
FOREIGN_MEDIA = refuse_with(422, *SIGNED_IN)

# fmt: off
ACCOUNT_RULES = [
    Rule("GET /health/live", EVERYONE),
    Rule("GET /health/ready", EVERYONE),
    Rule("GET /market", EVERYONE),
    Rule("GET /cities", EVERYONE),
    Rule("GET /cities/nearest", EVERYONE, query=RIYADH),
    Rule("POST /auth/request-code", EVERYONE, {"identifier": "visitor@example.com"}),
    Rule("POST /auth/verify", EVERYONE, bodies.CODE),
    Rule("POST /auth/sign-out", SIGNED_IN),
    Rule("GET /me", SIGNED_IN),
    Rule("PATCH /me", SIGNED_IN, {"name": "Sara"}),
    Rule("PATCH /me", [*OWNERS, NEW_USER], {"role": "owner"}, refusals=refuse_with(422, *SIGNED_IN)),
    Rule("PATCH /me", [OWNER], {"avatarId": "{photo}"}, refusals=FOREIGN_MEDIA),
    Rule("PUT /me/contact", SIGNED_IN, bodies.CODE),
    Rule("GET /me/obligations", SIGNED_IN),
    Rule("DELETE /me", [OTHER_PROVIDER, NEW_PROVIDER, OTHER_COURIER, *MODERATORS, NEW_USER], refusals=refuse_with(409, *OWNERS, PROVIDER, COURIER)),
    Rule("GET /notifications", SIGNED_IN),
    Rule("POST /notifications/read", SIGNED_IN),
    Rule("POST /notifications/{notification}/read", [OWNER], refusals=ANY_STRANGER),
    Rule("POST /push-tokens", SIGNED_IN, {"token": TEXT}),
    Rule("POST /media", SIGNED_IN, {"kind": "photo", "sizeBytes": 100}),
    Rule("GET /media/{photo}", [OWNER], refusals=ANY_STRANGER),
    Rule("PATCH /media/{upload}", [OWNER], b"chunk", {"offset": 0}, refusals=ANY_STRANGER),
    Rule("GET /media/{photo}/{photo_name}", EVERYONE, query={"expires": "{expires}", "signature": "{signature}"}),
]

PET_RULES = [
    Rule("GET /pets", OWNERS),
    Rule("POST /pets", OWNERS, bodies.PET),
    Rule("POST /pets", [OWNER], bodies.PET | {"mediaIds": ["{photo}"]}, refusals={OTHER_OWNER: 422}),
    Rule("GET /pets/{pet}", [OWNER]),
    Rule("PUT /pets/{pet}", [OWNER], bodies.PET),
    Rule("DELETE /pets/{unbooked_pet}", [OWNER]),
    Rule("GET /pets/{pet}/visits", [OWNER]),
    Rule("POST /pets/{pet}/vaccinations", [OWNER], bodies.VACCINATION),
    Rule("PUT /pets/{pet}/vaccinations/{vaccination}", [OWNER], bodies.VACCINATION),
    Rule("DELETE /pets/{pet}/vaccinations/{vaccination}", [OWNER]),
    Rule("GET /addresses", OWNERS),
    Rule("POST /addresses", OWNERS, bodies.ADDRESS),
    Rule("PUT /addresses/{address}", [OWNER], bodies.ADDRESS),
    Rule("DELETE /addresses/{address}", [OWNER]),
]

DISCOVERY_RULES = [
    Rule("GET /providers", SIGNED_IN, query=RIYADH),
    Rule("GET /providers/{listing}", SIGNED_IN),
    Rule("GET /providers/{other_listing}", [OTHER_PROVIDER], refusals=ANY_STRANGER),
    Rule("GET /providers/{listing}/rating", SIGNED_IN),
    Rule("GET /providers/{listing}/reviews", SIGNED_IN),
    Rule("GET /providers/{listing}/products", SIGNED_IN),
    Rule("GET /providers/{listing}/product-categories", SIGNED_IN),
    Rule("GET /products/{product}", SIGNED_IN),
    Rule("GET /services/{visit}/availability", SIGNED_IN),
    Rule("GET /services/{stay}/availability", SIGNED_IN),
    Rule("GET /services/{stay}/quote", OWNERS),
    Rule("GET /favorites", OWNERS),
    Rule("PUT /favorites/{listing}", OWNERS),
    Rule("DELETE /favorites/{listing}", OWNERS),
]

BOOKING_RULES = [
    Rule("GET /activity", OWNERS),
    Rule("POST /bookings", [OWNER], bodies.VISIT),
    Rule("POST /bookings", [OWNER], bodies.STAY),
    Rule("POST /bookings", [OWNER], bodies.TRANSPORT),
    Rule("GET /bookings/{pending_booking}", PARTIES),
    Rule("GET /bookings/{unpaid_booking}", [OWNER], refusals=STRANGERS),
    Rule("GET /bookings/{completed_booking}", PARTIES),
    Rule("POST /bookings/{pending_booking}/actions", [OWNER], build_action("cancel_request"), refusals=WRONG_PARTY),
    Rule("POST /bookings/{pending_booking}/actions", [PROVIDER], build_action("accept"), refusals=WRONG_PARTY),
    Rule("GET /bookings/{pending_booking}/availability", [OWNER]),
    Rule("GET /bookings/{pending_booking}/quote", [OWNER]),
    Rule("POST /bookings/{pending_booking}/reschedule", [OWNER], bodies.NEW_START),
    Rule("GET /bookings/{rated_booking}/rating", PARTIES),
    Rule("GET /bookings/{hidden_review_booking}/rating", PARTIES),
    Rule("PUT /bookings/{completed_booking}/rating", [OWNER], {"stars": 4}),
]

ORDER_RULES = [
    Rule("POST /orders/quote", OWNERS, bodies.CART),
    Rule("POST /orders/quote", [OWNER], bodies.CART | {"addressId": "{address}"}),
    Rule("POST /orders", [OWNER], bodies.ORDER),
    Rule("GET /orders", OWNERS_AND_PROVIDERS),
    Rule("GET /orders/{placed_order}", PARTIES),
    Rule("GET /orders/{delivered_order}", PARTIES),
    Rule("POST /orders/{placed_order}/actions", [OWNER], build_action("cancel"), refusals=WRONG_PARTY),
    Rule("POST /orders/{placed_order}/actions", [PROVIDER], build_action("accept"), refusals=WRONG_PARTY),
    Rule("GET /trips/available", COURIERS, query=RIYADH),
    Rule("GET /trips/assigned", COURIERS),
    Rule("GET /trips/past", COURIERS),
    Rule("GET /trips/summary", COURIERS),
    Rule("GET /courier/rating", COURIERS),
    Rule("GET /trips/{unassigned_trip}", [*PARTIES, *COURIERS]),
    Rule("GET /trips/{assigned_trip}", [*PARTIES, COURIER]),
    Rule("GET /trips/{delivered_trip}", [*PARTIES, COURIER]),
    Rule("POST /trips/{unassigned_trip}/actions", COURIERS, build_action("take")),
    Rule("POST /trips/{assigned_trip}/actions", [COURIER], build_action("pick_up")),
    Rule("GET /trips/{delivered_trip}/rating", PARTIES),
    Rule("POST /trips/{delivered_trip}/rating", [OWNER], {"tripStars": 4, "courierStars": 5}),
]

MONEY_RULES = [
    Rule("GET /payments/{reviewed_payment}", [OWNER], refusals=ANY_STRANGER),
    Rule("GET /payments/{disputed_payment}/dispute", PARTIES),
    Rule("POST /payments/{completed_payment}/dispute", [OWNER], {"category": "other", "text": TEXT}),
    Rule("GET /premium", OWNERS),
    Rule("POST /premium/payments", OWNERS, bodies.PREMIUM),
    Rule("GET /wallet", SIGNED_IN),
    Rule("GET /wallet/overview", SIGNED_IN),
    Rule("GET /wallet/transactions", SIGNED_IN),
    Rule("POST /wallet/withdrawals", [PROVIDER, COURIER], bodies.WITHDRAWAL, refusals=refuse_with(422, *PROVIDERS, *COURIERS)),
    Rule("POST /me/closure", [OTHER_OWNER], bodies.CLOSURE, refusals=refuse_with(409, *SIGNED_IN)),
]

BUSINESS_RULES = [
    Rule("GET /business", PROVIDERS),
    Rule("GET /business/earning-quote", PROVIDERS, query={"kind": "transport", "priceMinor": 6000}),
    Rule("POST /business/listing", [NEW_PROVIDER], bodies.LISTING, refusals=refuse_with(409, *PROVIDERS)),
    Rule("PATCH /business/listing", LISTED_PROVIDERS, bodies.LISTING_UPDATE),
    Rule("GET /business/today", LISTED_PROVIDERS),
    Rule("GET /business/calendar", LISTED_PROVIDERS),
    Rule("GET /business/services", LISTED_PROVIDERS),
    Rule("POST /business/services", LISTED_PROVIDERS, bodies.SERVICE),
    Rule("PUT /business/services/{visit}", [PROVIDER], bodies.SERVICE),
    Rule("DELETE /business/services/{transport}", [PROVIDER]),
    Rule("GET /business/resources", LISTED_PROVIDERS),
    Rule("POST /business/resources", LISTED_PROVIDERS, bodies.RESOURCE),
    Rule("PUT /business/resources/{staff_member}", [PROVIDER], bodies.RESOURCE),
    Rule("DELETE /business/resources/{staff_member}", [PROVIDER]),
    Rule("GET /business/time-off", LISTED_PROVIDERS),
    Rule("POST /business/time-off", [PROVIDER], bodies.TIME_OFF | {"resourceId": "{staff_member}"}),
    Rule("DELETE /business/time-off/{time_off}", [PROVIDER]),
    Rule("GET /business/products", PROVIDERS),
    Rule("POST /business/products", LISTED_PROVIDERS, bodies.PRODUCT),
    Rule("GET /business/products/{product}", [PROVIDER]),
    Rule("PUT /business/products/{unsold_product}", [PROVIDER], bodies.PRODUCT | {"expectedStock": 10}),
    Rule("DELETE /business/products/{unsold_product}", [PROVIDER]),
]

SOCIAL_RULES = [
    Rule("GET /conversations", OWNERS_AND_PROVIDERS),
    Rule("POST /conversations", [*OWNERS, PROVIDER], {"providerId": "{listing}", "ownerId": "{owner}"}),
    Rule("GET /conversations/{conversation}", PARTIES),
    Rule("GET /conversations/{conversation}/messages", PARTIES),
    Rule("GET /reels", OWNERS_AND_PROVIDERS),
    Rule("POST /reels", [OWNER], {"mediaId": "{video}"}, refusals=refuse_with(422, *OWNERS_AND_PROVIDERS)),
    Rule("GET /reels/{reel}", OWNERS_AND_PROVIDERS),
    Rule("DELETE /reels/{reel}", [PROVIDER], refusals=STRANGERS),
    Rule("GET /reels/{reel}/comments", OWNERS_AND_PROVIDERS),
    Rule("POST /reels/{reel}/comments", OWNERS_AND_PROVIDERS, {"body": "Lovely", "parentId": "{comment}"}),
    Rule("GET /comments/{comment}/replies", OWNERS_AND_PROVIDERS),
    Rule("PUT /comments/{comment}/vote", OWNERS_AND_PROVIDERS, {"value": "like"}),
    Rule("PUT /comments/{comment}/pin", [PROVIDER], refusals=NOT_THE_AUTHOR),
    Rule("DELETE /comments/{comment}/pin", [PROVIDER], refusals=NOT_THE_AUTHOR),
    Rule("DELETE /comments/{comment}", [OWNER], refusals=NOT_THE_AUTHOR),
    Rule("POST /reports", [OTHER_OWNER, *PROVIDERS], build_report("comment", "{comment}"), refusals={OWNER: 409}),
    Rule("POST /reports", [PROVIDER], build_report("message", "{message}"), refusals=STRANGERS),
    Rule("GET /blocks", OWNERS_AND_PROVIDERS),
    Rule("PUT /blocks/{new_user}", OWNERS_AND_PROVIDERS),
    Rule("DELETE /blocks/{new_user}", OWNERS_AND_PROVIDERS),
]

MODERATION_RULES = [
    Rule("GET /reports", MODERATORS),
    Rule("POST /reports/{report}/hide", MODERATORS, REASON),
    Rule("POST /reports/{report}/dismiss", MODERATORS, REASON),
    Rule("GET /moderation/counts", MODERATORS),
    Rule("GET /moderation/audit", MODERATORS),
    Rule("GET /moderation/lookup", MODERATORS, query={"query": "Test Clinic"}),
    Rule("GET /moderation/accounts/{owner}", MODERATORS),
    Rule("POST /moderation/accounts/{other_owner}/actions", MODERATORS, build_action("suspend")),
    Rule("POST /moderation/accounts/{owner}/premium", MODERATORS, REASON | {"discountPercent": 10, "dayCount": 30}),
    Rule("GET /moderation/listings", MODERATORS),
    Rule("POST /moderation/listings/{listing}/actions", MODERATORS, build_action("verify_listing")),
    Rule("GET /moderation/couriers", MODERATORS),
    Rule("POST /moderation/couriers", MODERATORS, REASON | {"identifier": "invited@example.com"}),
    Rule("GET /moderation/payments", MODERATORS),
    Rule("GET /moderation/refunds", MODERATORS),
    Rule("GET /moderation/payments/{disputed_payment}", MODERATORS),
    Rule("POST /moderation/payments/{reviewed_payment}/actions", MODERATORS, build_action("fail_payment")),
    Rule("GET /moderation/disputes", MODERATORS),
    Rule("POST /moderation/disputes/{dispute}/actions", MODERATORS, build_action("reject_dispute")),
    Rule("GET /moderation/withdrawals", MODERATORS),
    Rule("POST /moderation/withdrawals/{withdrawal}/claim", MODERATORS),
    Rule("POST /moderation/withdrawals/{claimed_withdrawal}/claim", [MODERATOR], refusals=WRONG_MODERATOR),
    Rule("POST /moderation/withdrawals/{claimed_withdrawal}/release", [MODERATOR], REASON, refusals=WRONG_MODERATOR),
    Rule("POST /moderation/withdrawals/{claimed_withdrawal}/take-over", [OTHER_MODERATOR], REASON, refusals=WRONG_MODERATOR),
    Rule("POST /moderation/withdrawals/{claimed_withdrawal}/pay", [MODERATOR], {"bankReference": "FT-1"}, refusals=WRONG_MODERATOR),
    Rule("POST /moderation/withdrawals/{withdrawal}/reject", MODERATORS, REASON),
    Rule("GET /moderation/trips/failed", MODERATORS),
    Rule("GET /moderation/trips/unassigned", MODERATORS),
    Rule("POST /moderation/trips/{unassigned_trip}/assign", MODERATORS, REASON | {"courierId": "{courier}"}),
    Rule("POST /moderation/trips/{unassigned_trip}/cancel", MODERATORS, REASON),
]
# fmt: on

HTTP_RULES = [
    *ACCOUNT_RULES,
    *PET_RULES,
    *DISCOVERY_RULES,
    *BOOKING_RULES,
    *ORDER_RULES,
    *MONEY_RULES,
    *BUSINESS_RULES,
    *SOCIAL_RULES,
    *MODERATION_RULES,
]

CONVERSATION = {"conversationId": "{conversation}"}
# Every other signed-in actor gets `not_found`.
SOCKET_RULES = [
    Rule("message.send", PARTIES, CONVERSATION | {"clientId": "{message}", "body": TEXT}),
    Rule("message.delivered", PARTIES, CONVERSATION | {"sequence": 1}),
    Rule("message.read", PARTIES, CONVERSATION | {"sequence": 1}),
    Rule("typing", PARTIES, CONVERSATION),
]
