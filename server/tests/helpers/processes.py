"""The project's entry points, run as child processes."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from tests.helpers.polling import wait_until
from tests.helpers.server import find_unused_port
from tilth_server.config import ProductionConfig

SERVER_DIRECTORY = Path(__file__).parents[2]


@dataclass
class ServerProcess:
    url: str
    process: subprocess.Popen
    output_path: Path

    def read_output(self):
        return self.output_path.read_text()

    def terminate(self):
        self.process.terminate()
        self.process.wait()

    def kill(self):
        self.process.kill()
        self.process.wait()


def build_environment(settings):
    """Return this process's environment with `settings` as the only server settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in ProductionConfig.model_fields
    }
    # Without cached bytecode, every child process spends seconds on imports.
    inherited.pop("PYTHONDONTWRITEBYTECODE", None)
    return inherited | {name.upper(): str(value) for name, value in settings.items()}


def run_module(arguments, settings):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings),
        capture_output=True,
        text=True,
        timeout=60,
    )


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_server_process(arguments, settings, output_directory):
    port = find_unused_port()
    output_path = output_directory / f"server-{port}.log"
    with output_path.open("w") as output_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings | {"port": port}),
            stdout=output_file,
            stderr=subprocess.STDOUT,
        )
    server = ServerProcess(f"http://127.0.0.1:{port}", process, output_path)
    try:
        wait_until(lambda: process.poll() is not None or is_port_open(port))
        assert process.poll() is None, server.read_output()
        yield server
    finally:
        server.terminate()
