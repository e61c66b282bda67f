"""Production settings. A variable that is read without a default is required."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    "apps.common",
    "apps.accounts",
    "apps.media",
    "apps.realtime",
    "apps.patients",
    "apps.exercises",
    "apps.programs",
    "apps.feedback",
    "apps.messaging",
    "apps.reports",
    "apps.workflows",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "apps.common.middleware.NoStoreMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

TIME_ZONE = "UTC"
USE_I18N = False

# The only templates are plain-text emails.
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {"autoescape": False},
    }
]

# Storage

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 10,
        # Bounds the exponential backoff, so that requests succeed soon after a long outage.
        "reconnect_timeout": 5,
    },
    # JIT compilation takes longer than any query of this API.
    options="-c jit=off -c pg_trgm.word_similarity_threshold=0.5",
)

REDIS_URL = env.str("REDIS_URL")

MEDIA_ROOT = env.str("MEDIA_ROOT")

# Transport security

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = env.bool("SECURE_SSL_REDIRECT", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
    "USER_ID_CLAIM": "sub",
}

# Dotted path of a class that implements apps.accounts.providers.ProviderDirectory.
PROVIDER_DIRECTORY: str = env.str("PROVIDER_DIRECTORY", default="")

# Email

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.patients.authentication.ActiveAccountAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["apps.common.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["apps.common.renderers.JSONRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "apps.common.pagination.OffsetPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "apps.common.error_handlers.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Muruna API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "BodyRegion": "apps.exercises.choices.BodyRegion",
        "Equipment": "apps.exercises.choices.Equipment",
        "ExerciseSource": "apps.exercises.choices.ExerciseSource",
        "MediaType": "apps.exercises.choices.MediaType",
        "StartingPosition": "apps.exercises.choices.StartingPosition",
        "Language": "apps.common.languages.Language",
        "Role": "apps.accounts.models.Role",
        "InviteStatus": "apps.patients.models.InviteStatus",
        "PatientStatus": "apps.patients.models.PatientStatus",
        "ProgramStatus": "apps.programs.models.ProgramStatus",
        "Side": "apps.programs.models.Side",
        "TemplateSide": "apps.programs.models.TemplateSide",
    },
    "POSTPROCESSING_HOOKS": [
        "config.openapi.add_event_payloads",
        "config.openapi.require_response_fields",
        "config.openapi.add_error_responses",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}

# Background jobs

CELERY_BROKER_URL = REDIS_URL
# A request that queues a task gives up at once if Redis is down; a worker keeps reconnecting.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 0.5,
    "socket_timeout": 2,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_IMPORTS = ["apps.workflows.media_cleanup.tasks"]
CELERY_BEAT_SCHEDULE = {
    "delete-expired-media": {
        "task": "apps.workflows.media_cleanup.tasks.delete_expired_media",
        "schedule": timedelta(hours=6),
    },
    "delete-expired-credentials": {
        "task": "apps.accounts.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
    "send-unread-message-emails": {
        "task": "apps.messaging.tasks.send_unread_message_emails",
        "schedule": timedelta(minutes=1),
    },
    "send-due-emails": {
        "task": "apps.common.tasks.send_due_emails",
        "schedule": timedelta(seconds=30),
    },
}

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "apps.common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # The access log already has the 4xx responses.
        "django.request": {"level": "ERROR"},
        # These replace uvicorn's own handlers, which print query strings and exception messages.
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
        "uvicorn.access": {"handlers": ["console"], "propagate": False},
    },
}
