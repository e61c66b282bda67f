# Production deployment on one host. Copy .env.example to .env, then: docker compose up --build -d
name: muruna

x-server: &server
  build: .
  restart: unless-stopped
  environment:
    SECRET_KEY: ${SECRET_KEY:?}
    ALLOWED_HOSTS: ${DOMAIN:?}
    DATABASE_URL: postgres://muruna:${POSTGRES_PASSWORD:?}@postgres/muruna
    REDIS_URL: redis://redis/0
    EMAIL_URL: ${EMAIL_URL:?}
    DEFAULT_FROM_EMAIL: ${DEFAULT_FROM_EMAIL:?}
    DATABASE_POOL_SIZE: ${DATABASE_POOL_SIZE:-10}
    PROVIDER_DIRECTORY: ${PROVIDER_DIRECTORY:-}
    TRUSTED_PROXY_COUNT: 1
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
  volumes:
    - media:/var/lib/muruna/media
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  migrate:
    <<: *server
    command: sh -c "python manage.py migrate && python manage.py load_exercises"
    restart: "no"
    depends_on:
      postgres:
        condition: service_healthy

  api: *server

  worker:
    <<: *server
    command: celery --app config worker --concurrency 2

  scheduler:
    <<: *server
    command: celery --app config beat --schedule /tmp/celerybeat-schedule

  postgres:
    image: postgres:17
    # By default, PostgreSQL logs a failed statement and its row, both of which hold patient data.
    command: postgres -c log_min_error_statement=panic -c log_error_verbosity=terse
    restart: unless-stopped
    environment:
      POSTGRES_USER: muruna
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username muruna
      interval: 5s
      retries: 12
    volumes:
      - postgres:/var/lib/postgresql/data

  redis:
    image: redis:7
    restart: unless-stopped

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?}
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data
    depends_on:
      - api

volumes:
  caddy:
  media:
  postgres:
