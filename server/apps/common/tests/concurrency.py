from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def post_concurrently(client, url, bodies):
    """Post each body from its own thread and connection, and return the status codes in order."""
    barrier = Barrier(len(bodies))

    def post_body(body):
        barrier.wait()
        try:
            return client.post(url, body).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(bodies)) as executor:
        return list(executor.map(post_body, bodies))
