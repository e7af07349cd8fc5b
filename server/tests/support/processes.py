"""Child processes that a test starts, kills and restarts."""

import os
import signal
import subprocess
import time
from contextlib import contextmanager, suppress

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result):
    """Poll `get_result` until it returns a true value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result.__qualname__} was false for {TIMEOUT_SECONDS} s.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


class Process:
    """Runs `command` in its own process group. It is ready once its log contains `ready_text`."""

    def __init__(self, command, ready_text, log_path, **popen_options):
        self.command = command
        self.ready_text = ready_text
        self.log_path = log_path
        self.popen_options = popen_options
        self.child = None
        self.log_offset = 0

    def start(self):
        """Start the process unless it is running. Does not wait until it is ready."""
        if self.child:
            return
        with self.log_path.open("ab") as log_file:
            self.log_offset = log_file.tell()
            self.child = subprocess.Popen(
                self.command,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.popen_options,
            )

    def read_log(self):
        """Return the output since the latest start."""
        return self.log_path.read_bytes()[self.log_offset :].decode(errors="replace")

    def is_ready(self):
        if self.child.poll() is not None:
            raise ChildProcessError(f"{self.command} exited:\n{self.read_log()}")
        return self.ready_text in self.read_log()

    @contextmanager
    def suspend(self):
        """Make the process unresponsive, with its connections still open."""
        self.child.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.child.send_signal(signal.SIGCONT)

    def kill(self):
        """Send SIGKILL to the process and its children, so that no cleanup handler runs."""
        if self.child:
            with suppress(ProcessLookupError):
                os.killpg(self.child.pid, signal.SIGKILL)
            self.child.wait()
            self.child = None

    def restart(self):
        self.kill()
        self.start()
        wait_until(self.is_ready)
