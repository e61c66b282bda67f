from concurrent.futures import ThreadPoolExecutor

from tests.processes import wait_until

# In each round, a patient sends one message and one feedback entry.
ROUND_COUNT = 10


class Workload:
    """Sends the writes of all user pairs in parallel, and records those that were acknowledged."""

    def __init__(self, user_pairs):
        self.writes = []
        self.invited_emails = []
        executor = ThreadPoolExecutor(len(user_pairs))
        self.futures = [executor.submit(self._send_writes, pair) for pair in user_pairs]
        executor.shutdown(wait=False)

    def wait_for_writes(self, write_count):
        wait_until(lambda: len(self.writes) >= write_count)

    def wait_for_completion(self):
        for future in self.futures:
            future.result()

    def _send_writes(self, pair):
        for round_index in range(ROUND_COUNT):
            # Every fifth round also repeats its writes and invites a patient.
            is_fifth_round = round_index % 5 == 4
            for send_write in (pair.send_message, pair.send_feedback):
                self.writes.append(send_write())
                if is_fifth_round:
                    pair.repeat_last_write()
            if is_fifth_round:
                self.invited_emails.append(pair.invite_patient()["email"])
