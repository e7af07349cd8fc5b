"""The production entry, started with the commands of docs/deployment.md."""

import os
import shlex
import shutil
import subprocess
import sys
from pathlib import Path

from sqlalchemy import text

from rifqa.core.config import Config
from rifqa.core.database import db
from rifqa.core.tasks import celery
from tests.support.network import find_free_port
from tests.support.processes import Process, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
MANUAL_PATH = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


def build_documented_command(marker, **option_values):
    """Return the manual's first command that contains `marker`, with some options replaced."""
    script = MANUAL_PATH.read_text().partition("```sh\n")[2].partition("```")[0]
    program, *arguments = shlex.split(next(line for line in script.splitlines() if marker in line))
    for name, value in option_values.items():
        arguments[arguments.index(f"--{name}") + 1] = str(value)
    return [sys.executable, "-m", program, *arguments]


class Deployment:
    """A private Redis, two API instances, both workers and beat, on a copy of the deployed files.

    `variables` holds the settings that do not depend on a port or directory chosen here.
    """

    def __init__(self, directory, variables):
        self.directory = directory
        for name in ("rifqa", "migrations"):
            shutil.copytree(SERVER_DIRECTORY / name, directory / name)
        (directory / "media").mkdir()
        self.schedule_path = directory / "beat"
        self.port, self.second_port, redis_port = (find_free_port() for _ in range(3))
        self.variables = variables | {
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "PUBLIC_URL": f"http://127.0.0.1:{self.port}",
            "MEDIA_DIRECTORY": str(directory / "media"),
        }
        excluded_names = {"PYTHONPATH", *map(str.upper, Config.model_fields)}
        self.environment = {
            name: value for name, value in os.environ.items() if name not in excluded_names
        } | self.variables

        redis_command = shlex.split(f"redis-server --bind 127.0.0.1 --port {redis_port} --save ''")
        self.redis = self.define_process("redis", redis_command, "Ready to accept connections")
        self.api = self.define_api("api", self.port)
        self.second_api = self.define_api("second_api", self.second_port)
        self.worker = self.define_worker("worker", "celery")
        self.media_worker = self.define_worker("media_worker", "media")
        beat_command = build_documented_command(" beat ", schedule=self.schedule_path)
        self.beat = self.define_process("beat", beat_command, "beat: Starting")
        self.services = [self.redis, self.api, self.second_api, self.worker, self.media_worker]

    def define_process(self, name, command, ready_text):
        log_path = self.directory / f"{name}.log"
        return Process(command, ready_text, log_path, cwd=self.directory, env=self.environment)

    def define_api(self, name, port):
        command = build_documented_command("gunicorn", workers=1, bind=f"127.0.0.1:{port}")
        # gunicorn queues connections from then on, until its worker has loaded the app.
        return self.define_process(name, command, "Listening at")

    def define_worker(self, name, queue):
        command = build_documented_command(f"--queues {queue}", concurrency=2)
        return self.define_process(name, command, " ready.")

    def run_command(self, marker):
        command = build_documented_command(marker)
        subprocess.run(command, cwd=self.directory, env=self.environment, check=True)

    def start_services(self):
        """Start whichever services are not running. Beat runs only in a test that starts it."""
        for process in self.services:
            process.start()
        for process in self.services:
            wait_until(process.is_ready)

    def kill_all(self):
        for process in [*self.services, self.beat]:
            process.kill()

    def interrupt(self, component):
        """Kill and restart the process named `component`, or drop the `database` connections."""
        if component == "database":
            drop_database_connections()
        else:
            getattr(self, component).restart()

    def enqueue_job(self, task):
        """Publish a periodic task now, so that the test need not wait a minute for beat."""
        options = {"global_keyprefix": f"{Config.model_fields['redis_key_prefix'].default}:"}
        url = self.variables["REDIS_URL"]
        with celery.connection_for_write(url, transport_options=options) as connection:
            task.apply_async(connection=connection)


def drop_database_connections():
    """Terminate the deployment's connections to its database, and wait until they have ended."""
    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND backend_type = 'client backend'"
            " AND application_name <> current_setting('application_name')"
        )
    )
    db.session.commit()
