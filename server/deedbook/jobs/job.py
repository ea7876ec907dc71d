from collections.abc import Callable
from dataclasses import dataclass

from deedbook.services import Services


@dataclass(frozen=True)
class Job:
    """A scheduled task. `run` must be idempotent; `crontab` is evaluated in UTC."""

    name: str
    crontab: str
    run: Callable[[Services], None]
