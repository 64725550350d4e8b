"""Run the API, worker, scheduler and fake bank until SIGINT or SIGTERM: `python -m dev.stack`."""

import argparse
import json
import signal
import sys
import time
from contextlib import suppress
from typing import NoReturn

from dev.demo import DEMO_EMAIL, seed_demo_login
from dev.fake_bank.institutions import INSTITUTIONS
from dev.processes import StackError
from dev.server_stack import StackOptions, run_stack

READY_PREFIX = "CASHVANE_READY"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
SUPERVISION_INTERVAL_SECONDS = 0.5


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m dev.stack", description=__doc__)
    parser.add_argument("--database-name", default="cashvane_dev")
    parser.add_argument("--drop-database", action="store_true", help="drop it on exit")
    parser.add_argument("--api-port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument("--bank-port", type=int, default=8100, help="0 selects a free port")
    parser.add_argument("--api-process-count", type=int, default=1)
    parser.add_argument("--worker-count", type=int, default=1)
    parser.add_argument("--worker-concurrency", type=int, default=2)
    parser.add_argument(
        "--institution-count", type=int, default=1, choices=range(len(INSTITUTIONS) + 1)
    )
    parser.add_argument("--no-scheduler", dest="run_scheduler", action="store_false")
    parser.add_argument("--no-demo", dest="seed_demo", action="store_false")
    return parser


def interrupt_once(*_: object) -> NoReturn:
    """Ctrl-C under npm delivers two signals, and the second must not abort the shutdown."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: None)
    raise KeyboardInterrupt


def supervise_stack(options: StackOptions, seed_demo: bool) -> NoReturn:
    with run_stack(options) as stack:
        demo_email = DEMO_EMAIL if seed_demo and options.institution_count > 0 else None
        if demo_email:
            seed_demo_login(stack.api_url, stack.bank_url)
            print(f"Test login: {demo_email} (a restaurant). Any other address creates an account.")
        addresses = {"api_url": stack.api_url, "bank_url": stack.bank_url, "demo_email": demo_email}
        print(READY_PREFIX, json.dumps(addresses), flush=True)
        while True:
            stack.raise_if_any_exited()
            time.sleep(SUPERVISION_INTERVAL_SECONDS)


def main() -> None:
    arguments = vars(create_parser().parse_args())
    seed_demo = arguments.pop("seed_demo")
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, interrupt_once)
    try:
        with suppress(KeyboardInterrupt):
            supervise_stack(StackOptions(**arguments), seed_demo)
    except StackError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
