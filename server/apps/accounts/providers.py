"""The interface to a registry of healthcare providers, selected by PROVIDER_DIRECTORY."""

from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from apps.common.text import normalize_identifier


@dataclass(frozen=True)
class Provider:
    name: str
    specialty: str


class ProviderDirectory(Protocol):
    def find_provider(self, provider_id: str) -> Provider | None:
        """Return the provider with the upper-case `provider_id`, or None if there is none."""


def is_provider_lookup_available() -> bool:
    return bool(settings.PROVIDER_DIRECTORY)


def normalize_provider_id(provider_id: str) -> str:
    return normalize_identifier(provider_id).upper()


def find_provider(provider_id: str) -> Provider | None:
    if not is_provider_lookup_available():
        return None
    directory: ProviderDirectory = import_string(settings.PROVIDER_DIRECTORY)()
    return directory.find_provider(normalize_provider_id(provider_id))
