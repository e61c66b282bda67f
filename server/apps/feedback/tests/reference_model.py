"""A day-by-day model of the adherence rules that shares no code with the implementation."""

from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

HORIZON_DAY_COUNT = 150


def round_percent(ratio):
    # The first rounding removes the error of repeating decimals, such as 1/3.
    return int(round(ratio * 100, 10).quantize(Decimal(1), ROUND_HALF_UP))


class ReferenceModel:
    """Stores each date's scheduled count. A change overwrites its own date and all later ones."""

    def __init__(self, joined_on):
        self.joined_on = joined_on
        self.scheduled_counts = {}
        self.feedback_ratios = {}

    def set_schedule(self, today, items, start_date, end_date):
        for offset in range(HORIZON_DAY_COUNT):
            day = today + timedelta(days=offset)
            is_running = start_date <= day and (end_date is None or day <= end_date)
            is_counted = is_running and day >= self.joined_on
            self.scheduled_counts[day] = len(self.list_due_ids(items, day)) if is_counted else 0

    def set_feedback(self, day, items, checked_ids):
        due_ids = self.list_due_ids(items, day)
        completed_ids = [item_id for item_id in due_ids if item_id in checked_ids]
        self.feedback_ratios[day] = Decimal(len(completed_ids)) / len(due_ids) if due_ids else None

    def list_due_ids(self, items, day):
        return [item.id for item in items if int(day.strftime("%w")) in item.days_of_week]

    def get_ratio(self, day, today):
        if day in self.feedback_ratios:
            return self.feedback_ratios[day]
        return Decimal(0) if day < today and self.scheduled_counts.get(day) else None

    def list_ratios(self, last_day, day_count, today):
        offsets = range(1 - day_count, 1)
        return [self.get_ratio(last_day + timedelta(days=offset), today) for offset in offsets]

    def list_percents(self, today, day_count):
        ratios = self.list_ratios(today, day_count, today)
        return [None if ratio is None else round_percent(ratio) for ratio in ratios]

    def get_adherence(self, today, day_count):
        last_day = today if today in self.feedback_ratios else today - timedelta(days=1)
        window = self.list_ratios(last_day, day_count, today)
        ratios = [ratio for ratio in window if ratio is not None]
        return round_percent(sum(ratios) / len(ratios)) if ratios else None
