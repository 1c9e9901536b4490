import time


def wait_until(predicate, timeout_seconds=30):
    """Poll `predicate` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was false for {timeout_seconds} seconds.")
        time.sleep(0.02)
    return result
