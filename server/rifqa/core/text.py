"""Normalisation of typed text."""

import re
import unicodedata

DIGIT_TRANSLATION = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "0123456789" * 2)
# NFKD reduces the hamza and madda forms of alef; these variants have no decomposition.
LETTER_TRANSLATION = str.maketrans({"ٱ": "ا", "ة": "ه", "ى": "ي", "ی": "ي", "ک": "ك", "ـ": None})


def normalize_token(text: str) -> str:
    """Convert digits to Latin, and remove whitespace and invisible direction marks."""
    return "".join(
        character
        for character in text.translate(DIGIT_TRANSLATION)
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )


def normalize_search_text(text: str) -> str:
    """Remove case, diacritics, tatweel, punctuation and Arabic letter variants."""
    letters = "".join(
        character
        for character in unicodedata.normalize("NFKD", text.casefold())
        if unicodedata.category(character) not in ("Mn", "Cf")
    )
    folded = letters.translate(LETTER_TRANSLATION).translate(DIGIT_TRANSLATION)
    return " ".join(re.findall(r"[^\W_]+", folded))
