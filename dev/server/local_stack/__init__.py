"""Runs the server with production settings on loopback, for the fault tests and the benchmarks."""

from local_stack.processes import Process, find_free_port
from local_stack.push_gateway import PushGateway, ReceivedPush
from local_stack.sites import Member, Site
from local_stack.stack import LocalStack, run_local_stack
from local_stack.waiting import wait_until

__all__ = [
    "LocalStack",
    "Member",
    "Process",
    "PushGateway",
    "ReceivedPush",
    "Site",
    "find_free_port",
    "run_local_stack",
    "wait_until",
]
