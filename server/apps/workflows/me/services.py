from typing import Any

from django.db import models, transaction

from apps.accounts.clinics import create_clinic, join_clinic
from apps.accounts.models import TherapistProfile, User
from apps.accounts.providers import find_provider
from apps.accounts.users import get_required_profile


@transaction.atomic
def update_settings(
    *, user: User, user_fields: dict[str, Any], profile_fields: dict[str, Any]
) -> None:
    _update_fields(user, **user_fields)
    if profile_fields:
        _update_fields(get_required_profile(user), **profile_fields)


@transaction.atomic
def save_profile(*, user: User, fields: dict[str, Any]) -> None:
    """Create or update the profile of `user` from the fields of ProfileUpdateSerializer."""
    _update_fields(user, display_name=fields["display_name"], language=fields["language"])
    profile, _ = TherapistProfile.objects.update_or_create(
        user=user, defaults={"profession": fields["profession"]}
    )
    user.therapist_profile = profile
    if "provider_id" in fields:
        _set_provider_id(profile, fields["provider_id"])
    _set_clinic(profile, name=fields.get("clinic_name"), code=fields.get("clinic_code"))


def _set_provider_id(profile: TherapistProfile, provider_id: str | None) -> None:
    if profile.provider_verified and provider_id == profile.provider_id:
        return
    is_verified = provider_id is not None and find_provider(provider_id) is not None
    _update_fields(profile, provider_id=provider_id, provider_verified=is_verified)


def _set_clinic(profile: TherapistProfile, *, name: str | None, code: str | None) -> None:
    """An existing membership is kept, so a repeated request succeeds with its used code."""
    if profile.clinic is not None:
        if name and profile.is_clinic_admin:
            _update_fields(profile.clinic, name=name)
    elif code:
        join_clinic(profile=profile, code=code)
    elif name:
        create_clinic(profile=profile, name=name)


def _update_fields(instance: models.Model, **values: object) -> None:
    """Write only the columns in `values`, so that concurrent changes to others survive."""
    for name, value in values.items():
        setattr(instance, name, value)
    instance.save(update_fields=values.keys())
