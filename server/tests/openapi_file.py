import yaml
from django.conf import settings

OPENAPI_DOCUMENT = yaml.load((settings.BASE_DIR / "openapi.yaml").read_bytes(), yaml.CSafeLoader)
