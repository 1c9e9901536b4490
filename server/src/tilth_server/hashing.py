"""Keyed hashes, which replace email addresses, codes and client addresses at rest."""

import hmac

from tilth_server.config import Config


def compute_keyed_hash(config: Config, text: str) -> bytes:
    key = config.hash_secret.get_secret_value().encode()
    return hmac.digest(key, text.encode(), "sha256")
