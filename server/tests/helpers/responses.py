def get_error(response):
    """Return the status and the `ErrorResponse.code` of `response`."""
    return response.status_code, response.json()["code"]
