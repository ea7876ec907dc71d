from uuid import NAMESPACE_URL, UUID, uuid5


def derive_id(*parts: object) -> UUID:
    """Returns the id that the app's deriveId gives for the same parts."""
    return uuid5(NAMESPACE_URL, ":".join(map(str, ["deedbook", *parts])))
