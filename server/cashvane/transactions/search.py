import unicodedata


def fold_search_text(text: str) -> str:
    """Remove differences of case, character width and spacing."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())
