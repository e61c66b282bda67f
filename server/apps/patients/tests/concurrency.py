from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from apps.common.errors import ApiError


def run_concurrently(*functions):
    """Call each function on its own thread and connection.

    Return the sorted outcomes: "success", or the code of the ApiError that a call raised.
    """
    barrier = Barrier(len(functions))

    def get_outcome(function):
        connection.ensure_connection()
        barrier.wait()
        try:
            function()
        except ApiError as error:
            return error.default_code
        finally:
            connection.close()
        return "success"

    with ThreadPoolExecutor(len(functions)) as executor:
        return sorted(executor.map(get_outcome, functions))
