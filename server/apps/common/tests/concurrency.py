from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

from django.db import connection

from apps.common.errors import ApiError


def post_concurrently(client, url, bodies):
    """Return the status codes in the order of `bodies`."""
    responses = _call_in_threads([partial(client.post, url, body) for body in bodies])
    return [response.status_code for response in responses]


def run_concurrently(*functions):
    """Return the sorted outcomes: "success", or the code of the ApiError that a call raised."""
    return sorted(_call_in_threads([partial(_get_outcome, function) for function in functions]))


def _get_outcome(function):
    try:
        function()
    except ApiError as error:
        return error.default_code
    return "success"


def _call_in_threads(functions):
    """Call all functions at once, each on its own thread and database connection."""
    barrier = Barrier(len(functions))

    def call_function(function):
        connection.ensure_connection()
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
