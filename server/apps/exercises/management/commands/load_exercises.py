from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from apps.exercises.library_files import LIBRARY_DIRECTORY, InvalidLibraryError, read_library
from apps.exercises.library_sync import sync_library


class Command(BaseCommand):
    help = "Load or update the built-in exercise library. Running it again changes nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--directory",
            type=Path,
            default=LIBRARY_DIRECTORY,
            help="The directory that holds the YAML files and media/.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            entries = read_library(options["directory"])
        except InvalidLibraryError as error:
            raise CommandError(f"The library is invalid; nothing was loaded.\n{error}") from error

        result = sync_library(entries=entries)
        for entry in result.skipped_entries:
            missing_names = ", ".join(entry.get_missing_media_names())
            self.stderr.write(f"Skipped {entry.id}: missing {missing_names}.", self.style.WARNING)
        self.stdout.write(
            f"Exercises: {result.created_count} created, {result.updated_count} updated, "
            f"{result.hidden_count} hidden, {len(result.skipped_entries)} skipped."
        )
