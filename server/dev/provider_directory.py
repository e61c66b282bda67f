from apps.accounts.providers import Provider

PROVIDERS = {
    "1234567890": Provider(name="Layla Haddad", specialty="Physiotherapist"),
    "2345678901": Provider(name="Omar Nasser", specialty="Occupational therapist"),
    "PT-10234": Provider(name="Maya Collins", specialty="Sports physiotherapist"),
}


class FakeProviderDirectory:
    def find_provider(self, provider_id: str) -> Provider | None:
        return PROVIDERS.get(provider_id)
