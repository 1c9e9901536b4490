"""The uvicorn settings that every entry point uses."""

import uvicorn

from tilth_server.config import UvicornConfig
from tilth_server.logs import LOG_CONFIG

# A client sends only its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than the 60 seconds for which proxies commonly reuse an idle connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10
# On a busy host, imports outlast uvicorn's 5 seconds, and it kills every new worker.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60


def run_workers(app_factory_path: str, config: UvicornConfig) -> None:
    """Serve until a signal arrives. `app_factory_path` is `module:function`."""
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=config.host,
        port=config.port,
        workers=config.worker_count,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
